import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativeFilePicker } from '@/services/filePicker';

const mockImageContext = { resize: jest.fn(), renderAsync: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockImageContext },
  SaveFormat: {},
}));

afterEach(() => jest.clearAllMocks());

it.each(['takePhoto', 'pickPhotos', 'pickFiles'] as const)('resolves a canceled %s to no files', async (method) => {
  const canceledResult = { canceled: true, assets: null } as const;
  jest.mocked(launchCameraAsync).mockResolvedValue(canceledResult);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(canceledResult);
  jest.mocked(getDocumentAsync).mockResolvedValue(canceledResult);

  expect(await nativeFilePicker[method](['application/pdf'])).toEqual([]);
});

it.each([
  [4032, 3024, [{ width: 3000 }]],
  [3024, 4032, [{ height: 3000 }]],
  [1600, 1200, []],
])('limits the longer side of a %d by %d photo to 3000 pixels', async (width, height, expectedSizes) => {
  const assets = [{ uri: 'file:///photo.jpg', width, height }];
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets });
  mockImageContext.renderAsync.mockResolvedValue({ width, height, saveAsync: async () => ({ uri: 'file:///a.jpg' }) });

  await nativeFilePicker.takePhoto();

  expect(mockImageContext.resize.mock.calls.flat()).toEqual(expectedSizes);
});
