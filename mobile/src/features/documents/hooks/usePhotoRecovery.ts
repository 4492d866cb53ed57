import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useServices } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';

import { useUploads } from './useUploads';

/** Saves to Documents a photo whose form was lost because Android ended the app while the camera was open. */
export function usePhotoRecovery(): void {
  const { filePicker } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const uploader = useUploads();

  const recovery = useAction(async () => {
    const photo = await filePicker.recoverPhoto();
    if (!photo) return;
    uploader.startUploads([photo]);
    await uploader.waitForUploads();
    const shouldOpen = await confirm({
      title: 'Your photo is in Documents',
      message: 'Your phone closed Capnora while the camera was open. To attach the photo, choose From Documents.',
      confirmLabel: 'Open Documents',
      cancelLabel: 'Later',
    });
    if (shouldOpen) navigation.navigate('Documents');
  });

  const startRecovery = useEffectEvent(recovery.run);
  useEffect(() => void startRecovery(), []);
}
