import { newPasswordSchema, optionalPasswordSchema } from './schemas';

it.each([
  ['7 characters', 'a'.repeat(7), false],
  ['8 characters', 'a'.repeat(8), true],
  ['4 emoji', '🫁'.repeat(4), false],
  ['72 bytes', 'é'.repeat(36), true],
  ['73 bytes', `${'é'.repeat(36)}a`, false],
])('validates a password of %s like the server', (_description, password, expected) => {
  expect(newPasswordSchema.safeParse(password).success).toBe(expected);
});

it('accepts an empty password at sign-up', () => {
  expect(optionalPasswordSchema.safeParse('').success).toBe(true);
});
