import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { endCameraSession, findCapturedPhoto, hasOpenCameraSession, runCameraSession } from './cameraSession';
import type { LocalFile } from './files';

/** Each picker resolves to an empty list when the user cancels. */
export interface FilePicker {
  requestCameraPermission: () => Promise<boolean>;
  takePhoto: () => Promise<LocalFile[]>;
  /** Resolves, once, to the photo of a `takePhoto` call during which Android ended the app. */
  recoverPhoto: () => Promise<LocalFile | undefined>;
  pickPhotos: () => Promise<LocalFile[]>;
  pickFiles: (mimeTypes: string[]) => Promise<LocalFile[]>;
}

const MAX_PHOTO_SIDE = 3000;
const JPEG_QUALITY = 0.8;

export const nativeFilePicker: FilePicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  async takePhoto() {
    const { assets } = await runCameraSession(() => launchCameraAsync({ mediaTypes: 'images' }));
    return Promise.all((assets ?? []).map(({ uri }) => compressPhoto(uri)));
  },

  async recoverPhoto() {
    if (!hasOpenCameraSession()) return undefined;
    // The library has a pending result when only the activity was destroyed, and none when the process was killed.
    const pending = await getPendingResultAsync();
    const photo = pending && 'assets' in pending ? pending.assets?.[0] : findCapturedPhoto();
    endCameraSession();
    return photo && compressPhoto(photo.uri);
  },

  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true });
    return (assets ?? []).map(({ uri, fileName, mimeType = 'image/jpeg', fileSize }) => ({
      uri,
      name: fileName ?? formatPhotoName(),
      mimeType,
      sizeBytes: fileSize,
    }));
  },

  async pickFiles(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType = 'application/octet-stream', size }) => ({
      uri,
      name,
      mimeType,
      sizeBytes: size,
    }));
  },
};

async function compressPhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    context.resize(width > height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, name: formatPhotoName(), mimeType: 'image/jpeg' };
}

function formatPhotoName(): string {
  return `Photo ${format(new Date(), 'MMM d, yyyy h.mm a')}.jpg`;
}
