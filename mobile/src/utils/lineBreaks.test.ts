import { preventPhraseWrapping } from './lineBreaks';

it('allows a line break between a date and a time, but inside neither', () => {
  const actual = preventPhraseWrapping('Signed Jan 9, 2027 at 3:00 PM').split(' ');

  expect(actual).toEqual(['Signed', 'Jan\u00a09,\u00a02027', 'at', '3:00\u00a0PM']);
});

it('keeps a separator with the text before it, and a number with its days', () => {
  expect(preventPhraseWrapping('ACLS · 12 days').split(' ')).toEqual(['ACLS\u00a0·', '12\u00a0days']);
});
