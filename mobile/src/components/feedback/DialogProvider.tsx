import { createContext, type ReactNode, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { radii, spacing } from '@/theme/metrics';

import { Overlay } from './Overlay';

interface Confirmation {
  title: string;
  /** For a destructive action, names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const DialogContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user and resolves to whether they confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(DialogContext, 'DialogContext');
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<(Confirmation & { resolve: (isConfirmed: boolean) => void }) | null>(null);
  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((resolve) => setDialog({ ...confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <DialogContext value={confirm}>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {dialog && (
        <Overlay role="alertdialog" label={dialog.title} onDismiss={() => closeDialog(false)}>
          <Card style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.text}>
              <Text role="heading" variant="subtitle">
                {dialog.title}
              </Text>
              <Text color="secondaryText">{dialog.message}</Text>
            </ScrollView>
            <Column gap="sm">
              <Button
                label={dialog.confirmLabel}
                variant={dialog.isDestructive ? 'danger' : 'primary'}
                onPress={() => closeDialog(true)}
              />
              <Button label={dialog.cancelLabel ?? 'Cancel'} variant="secondary" onPress={() => closeDialog(false)} />
            </Column>
          </Card>
        </Overlay>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  dialog: {
    width: '86%',
    maxWidth: 400,
    maxHeight: '86%',
    alignSelf: 'center',
    padding: spacing.xxl,
    gap: spacing.xl,
    borderRadius: radii.sheet,
  },
  text: { gap: spacing.sm },
});
