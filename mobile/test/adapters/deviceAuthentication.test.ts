import { nativeDeviceAuthentication } from '@/services/deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const library = jest.requireMock('expo-local-authentication');

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('maps the security level %s to isEnrolled %s', async (level, expected) => {
  library.getEnrolledLevelAsync.mockResolvedValue(library.SecurityLevel[level]);

  expect(await nativeDeviceAuthentication.isEnrolled()).toBe(expected);
});

it.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
  [{ success: false, error: 'lockout' }, false],
])('maps the result %j to %s', async (result, expected) => {
  library.authenticateAsync.mockResolvedValue(result);

  expect(await nativeDeviceAuthentication.authenticateUser('Unlock')).toBe(expected);
});

it('leaves the fallback to the device passcode on', async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  await nativeDeviceAuthentication.authenticateUser('Unlock');

  expect(library.authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});
