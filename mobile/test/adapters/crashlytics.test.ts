import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from '@/services/crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const error = new SyntaxError('license AP1048213 is not valid');

it('redacts the message of a non-fatal error', () => {
  createCrashlyticsReporter().reportError(error);

  expect(jest.mocked(recordError).mock.lastCall?.[1].message).toBe('SyntaxError');
});

it('redacts the message of a crash', () => {
  const reportCrash = jest.fn();
  ErrorUtils.setGlobalHandler(reportCrash);
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(error, true);

  expect(reportCrash).toHaveBeenCalledWith(new Error('SyntaxError'), true);
});
