import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ViewCapture {
  /** Resolves to the view's pixels as a base64 PNG, without writing a file. */
  capturePng: (view: RefObject<View | null>) => Promise<string>;
}

export const nativeViewCapture: ViewCapture = {
  capturePng: (view) => captureRef(view, { format: 'png', result: 'base64' }),
};
