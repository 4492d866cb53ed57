import { createRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeViewCapture } from '@/services/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('captures a PNG in memory instead of the default temporary file', async () => {
  const view = createRef<View>();

  await nativeViewCapture.capturePng(view);

  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
});
