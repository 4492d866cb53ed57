import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shift } from '@/api/schema.gen';
import { ActionSheet } from '@/components/feedback/ActionSheet';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDay } from '@/utils/localTime';

import { useCancelShift } from '../hooks/useShifts';

/** The footer from which an admin edits or cancels a shift. */
export function ShiftActions({ shift, hasRecordedTime }: { shift: Shift; hasRecordedTime: boolean }): ReactNode {
  const navigation = useNavigation();
  const cancelShift = useCancelShift(shift.id);
  const confirm = useConfirm();
  const showToast = useToast();
  const scopeSheet = useDisclosure();

  const cancellation = useAction(async (includesLater: boolean) => {
    const isConfirmed = await confirm({
      title: includesLater ? 'Cancel this and later shifts?' : 'Cancel this shift?',
      message: `This removes the shift on ${formatDay(shift.date)}${includesLater ? ' and the rest of the series' : ''}. We’ll notify ${shift.memberName}.`,
      confirmLabel: includesLater ? 'Cancel shifts' : 'Cancel shift',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelShift(includesLater);
    showToast(includesLater ? 'Shifts canceled' : 'Shift canceled');
    navigation.goBack();
  });

  return (
    <Footer>
      {!hasRecordedTime && (
        <Button
          isFlexible
          variant="danger"
          label="Cancel shift"
          isLoading={cancellation.isRunning}
          onPress={shift.isInSeries ? scopeSheet.open : () => cancellation.run(false)}
        />
      )}
      <Button
        isFlexible
        variant={hasRecordedTime ? 'secondary' : 'primary'}
        label="Edit shift"
        onPress={() => navigation.navigate('ShiftForm', { shift, hasRecordedTime })}
      />
      {scopeSheet.isOpen && (
        <ActionSheet
          title="This shift repeats"
          onClose={scopeSheet.close}
          actions={[
            { icon: 'today', title: 'Cancel only this shift', onPress: () => cancellation.run(false) },
            { icon: 'repeat', title: 'Cancel this and later shifts', onPress: () => cancellation.run(true) },
          ]}
        />
      )}
    </Footer>
  );
}
