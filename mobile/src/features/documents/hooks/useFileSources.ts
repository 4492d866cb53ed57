import { useConfirm } from '@/components/feedback/DialogProvider';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import type { LocalFile } from '@/services/files';

import { ACCEPTED_MIME_TYPES } from '../documentRules';

export interface FileSource {
  title: string;
  icon: 'camera' | 'image' | 'document';
  onPress: () => void;
}

/** Returns the three ways to add a file. `onPick` receives what the user chose. */
export function useFileSources(onPick: (files: LocalFile[]) => void): FileSource[] {
  const { filePicker } = useServices();
  const confirm = useConfirm();
  const { run } = useAction(async (pick: () => Promise<LocalFile[]>) => onPick(await pick()));
  const pickFiles = (): Promise<LocalFile[]> => filePicker.pickFiles(ACCEPTED_MIME_TYPES);

  async function takePhoto(): Promise<LocalFile[]> {
    if (await filePicker.requestCameraPermission()) return filePicker.takePhoto();
    const shouldPickFiles = await confirm({
      title: 'Camera access is off',
      message:
        'To take photos, open your phone’s Settings, choose Capnora and turn on Camera. You can choose a file instead.',
      confirmLabel: 'Choose a file',
    });
    return shouldPickFiles ? pickFiles() : [];
  }

  return [
    { title: 'Camera', icon: 'camera', onPress: () => run(takePhoto) },
    { title: 'Photos', icon: 'image', onPress: () => run(filePicker.pickPhotos) },
    { title: 'Files', icon: 'document', onPress: () => run(pickFiles) },
  ];
}
