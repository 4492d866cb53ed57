import { redactError } from './reporter';

function parseLicense() {
  return new SyntaxError('Unexpected value\n    at license AP1048213');
}

it('removes a message that quotes a record', () => {
  const actual = redactError(parseLicense());

  expect(`${actual.message} ${actual.stack}`).not.toContain('AP1048213');
});

it('keeps the error’s type and stack frames', () => {
  expect(redactError(parseLicense()).stack).toMatch(/^SyntaxError\n\s+at parseLicense/);
});

it('does not quote a thrown string', () => {
  expect(redactError('AP1048213').message).toBe('a value of type string was thrown');
});
