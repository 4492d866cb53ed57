import { parseEmailList } from './emailList';

it('finds each address once in pasted text', () => {
  expect(parseEmailList('"Doe, Jo" <Jo@example.com>; kim@example.com\r\nKim Tran\tkim@example.com\n\n')).toEqual({
    emails: ['jo@example.com', 'kim@example.com'],
    invalidEntries: [],
  });
});

it('reports pasted entries that are not addresses', () => {
  expect(parseEmailList('jo@example, kim.example.com\nLee Park').invalidEntries).toEqual([
    'jo@example',
    'kim.example.com',
    'Lee Park',
  ]);
});

it('ignores the heading of a spreadsheet column', () => {
  expect(parseEmailList('Email address\njo@example.com').invalidEntries).toEqual([]);
});

it('reads the address of a mailto link', () => {
  expect(parseEmailList('mailto:jo@example.com').emails).toEqual(['jo@example.com']);
});
