import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Where expo-image-picker tells the camera app to write its photo. */
export const IMAGE_PICKER_DIRECTORY = 'ImagePicker';

/** Android's camera is another app, and the system can end this one while that one is open. */
const IS_INTERRUPTIBLE = Platform.OS === 'android';

/** Keeps a marker file while `launchCamera` runs, so that an interruption leaves the session open. */
export async function runCameraSession<Result>(launchCamera: () => Promise<Result>): Promise<Result> {
  if (IS_INTERRUPTIBLE) getMarkerFile().create({ intermediates: true, overwrite: true });
  try {
    return await launchCamera();
  } finally {
    endCameraSession();
  }
}

export function hasOpenCameraSession(): boolean {
  return IS_INTERRUPTIBLE && getMarkerFile().exists;
}

/** Returns the photo that the camera app has written since the open session began. */
export function findCapturedPhoto(): File | undefined {
  const startedAtMs = getMarkerFile().lastModified ?? Infinity;
  return new Directory(Paths.cache, IMAGE_PICKER_DIRECTORY)
    .list()
    .filter((entry) => entry instanceof File)
    .find(({ size, lastModified }) => size > 0 && (lastModified ?? 0) > startedAtMs);
}

export function endCameraSession(): void {
  if (hasOpenCameraSession()) getMarkerFile().delete();
}

function getMarkerFile(): File {
  return new File(Paths.cache, IMAGE_PICKER_DIRECTORY, 'camera-session');
}
