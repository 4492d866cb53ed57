import { addEventListener } from 'expo-linking';

import { nativeIncomingLinks } from '@/services/incomingLinks';

let mockInitialUrl: string | null = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  getLinkingURL: () => mockInitialUrl,
  clearInitialURL: () => (mockInitialUrl = null),
}));

function subscribeWithInitialUrl(url: string | null) {
  mockInitialUrl = url;
  const onPath = jest.fn();
  nativeIncomingLinks.subscribe(onPath);
  return onPath;
}

// The library also stores a URL that arrives without a subscription, as while the user is signed out.
it('reports the link of a cold start', () => {
  expect(subscribeWithInitialUrl('capnora://credentials/1')).toHaveBeenCalledWith('/credentials/1');
});

it('does not report the link of a cold start to a second subscription', () => {
  const onPath = subscribeWithInitialUrl('capnora://credentials/1');

  nativeIncomingLinks.subscribe(onPath);

  expect(onPath).toHaveBeenCalledTimes(1);
});

it('reports a link that arrives while the app runs', () => {
  const onPath = subscribeWithInitialUrl(null);

  jest.mocked(addEventListener).mock.lastCall?.[1]({ url: 'capnora://inbox' });

  expect(onPath).toHaveBeenCalledWith('/inbox');
});

it('ignores a URL of another scheme', () => {
  expect(subscribeWithInitialUrl('exp://localhost:8081')).not.toHaveBeenCalled();
});
