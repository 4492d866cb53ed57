import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { ListRow } from '@/components/ui/ListRow';
import { useGraduate } from '@/features/account/hooks/useProfile';
import { useAction } from '@/hooks/useAction';

export function GraduationRow(): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const graduate = useGraduate();

  const graduation = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Ready to practice?',
      message: 'Your account becomes a provider account. Every credential, document and case stays with you.',
      confirmLabel: 'Graduate',
      cancelLabel: 'Not yet',
    });
    if (!isConfirmed) return;
    await graduate();
    showToast('Congratulations! Update your profession next.');
    navigation.navigate('Profile');
  });

  return <ListRow icon="school" title="Graduate" subtitle="Take your records into practice" onPress={graduation.run} />;
}
