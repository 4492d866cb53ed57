import { createNativeNetwork } from '@/services/network';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

const library = jest.requireMock('@react-native-community/netinfo');

it('probes the API for reachability', () => {
  createNativeNetwork('https://api.test');

  expect(library.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/healthz', useNativeReachability: false }),
  );
});

it('reports reachability only after a probe has finished', () => {
  const listener = jest.fn();
  createNativeNetwork('https://api.test').subscribe(listener);
  const [emitState] = library.addEventListener.mock.lastCall;

  emitState({ isInternetReachable: null });
  emitState({ isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[true]]);
});
