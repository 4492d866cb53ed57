import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { nativeFilePicker } from '@/services/filePicker';
import { nativeFiles } from '@/services/files';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(), launchCameraAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: (uri: string) => ({
      renderAsync: async () => ({ width: 1600, height: 1200, saveAsync: async () => ({ uri: `${uri}.compressed` }) }),
    }),
  },
  SaveFormat: {},
}));

function buildPickerResult(uri: string) {
  return { canceled: false as const, assets: [{ uri, width: 1600, height: 1200 }] };
}

function writePickerFile(name: string, content = 'JPEG') {
  const file = new File(Paths.cache, 'ImagePicker', name);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** The process ends before the camera's result arrives. */
function openCameraWithoutResult() {
  jest.mocked(launchCameraAsync).mockReturnValueOnce(new Promise(jest.fn()));
  void nativeFilePicker.takePhoto();
}

afterEach(() => nativeFiles.deleteTemporaryFiles());

it('returns the library’s pending result after the activity was destroyed', async () => {
  openCameraWithoutResult();
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(buildPickerResult('file:///pending.jpg'));

  expect((await nativeFilePicker.recoverPhoto())?.uri).toBe('file:///pending.jpg.compressed');
});

it('returns the camera’s file after the process was killed and restarted', async () => {
  writePickerFile('earlier.jpg');
  openCameraWithoutResult();
  const { uri } = writePickerFile('captured.jpg');

  nativeFiles.deleteTemporaryFiles({ keepsRecoverablePhoto: true });

  expect((await nativeFilePicker.recoverPhoto())?.uri).toBe(`${uri}.compressed`);
});

it('returns a photo only once', async () => {
  openCameraWithoutResult();
  writePickerFile('captured.jpg');
  await nativeFilePicker.recoverPhoto();

  expect(await nativeFilePicker.recoverPhoto()).toBeUndefined();
});

it('ignores the empty file of a canceled capture', async () => {
  openCameraWithoutResult();
  writePickerFile('captured.jpg', '');

  expect(await nativeFilePicker.recoverPhoto()).toBeUndefined();
});

it('ignores a photo that takePhoto delivered', async () => {
  jest.mocked(launchCameraAsync).mockImplementation(async () => buildPickerResult(writePickerFile('photo.jpg').uri));
  await nativeFilePicker.takePhoto();

  expect(await nativeFilePicker.recoverPhoto()).toBeUndefined();
});

it('gives the next user nothing after the cleanup at sign-out', async () => {
  openCameraWithoutResult();
  writePickerFile('captured.jpg');

  nativeFiles.deleteTemporaryFiles();

  expect(await nativeFilePicker.recoverPhoto()).toBeUndefined();
});
