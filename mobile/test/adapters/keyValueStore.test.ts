import { nativeKeyValueStore } from '@/services/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => nativeKeyValueStore.setItem('users/1/queue', 'value'));

it('reads a stored value', async () => {
  expect(await nativeKeyValueStore.getItem('users/1/queue')).toBe('value');
});

it('lists a stored key', async () => {
  expect(await nativeKeyValueStore.getAllKeys()).toEqual(['users/1/queue']);
});

it('reads a removed key as null', async () => {
  await nativeKeyValueStore.removeItem('users/1/queue');

  expect(await nativeKeyValueStore.getItem('users/1/queue')).toBeNull();
});
