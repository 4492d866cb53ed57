import { requireHttpsApiUrl } from './apiUrl';

it('accepts an https address', () => {
  expect(requireHttpsApiUrl('https://capnora.example')).toBe('https://capnora.example');
});

it.each([undefined, '', 'http://capnora.example', 'capnora.example'])('refuses %p', (apiUrl) => {
  expect(() => requireHttpsApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
