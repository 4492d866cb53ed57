import { preventDateWrapping } from './lineBreaks';

it('allows a line break between a date and a time, but inside neither', () => {
  const actual = preventDateWrapping('Signed Jan 9, 2027 at 3:00 PM').split(' ');

  expect(actual).toEqual(['Signed', 'Jan\u00a09,\u00a02027', 'at', '3:00\u00a0PM']);
});
