import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';

it('gives Android’s back button to the last mounted handler after an earlier one renders again', () => {
  const closeDialog = jest.fn();
  const sheet = renderHook(useHardwareBack, { initialProps: jest.fn() });
  renderHook(useHardwareBack, { initialProps: closeDialog });
  sheet.rerender(jest.fn());

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(closeDialog).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
