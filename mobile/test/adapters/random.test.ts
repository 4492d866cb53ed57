import { nativeRandom } from '@/services/random';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0xff) }));

it('takes bytes from the platform’s generator', () => {
  expect(nativeRandom.generateBytes(3)).toEqual(Uint8Array.of(0xff, 0xff, 0xff));
});

it('formats a version 4 UUID from the platform’s generator instead of the global crypto', () => {
  expect(nativeRandom.generateId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
