import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Switch } from '@/components/ui/Switch';
import { useAction } from '@/hooks/useAction';

import { useAppLock } from '../hooks/useAppLock';

const MINUTE_MS = 60_000;
const TIMEOUT_OPTIONS = [
  { value: 0, label: 'As soon as I leave' },
  { value: MINUTE_MS, label: 'After 1 minute away' },
  { value: 5 * MINUTE_MS, label: 'After 5 minutes away' },
  { value: 15 * MINUTE_MS, label: 'After 15 minutes away' },
];

export function AppLockScreen(): ReactNode {
  const { timeoutMs, saveTimeout } = useAppLock();
  const save = useAction(saveTimeout);
  return (
    <Screen header={<Header title="App lock" />}>
      <ScrollBody>
        <Introduction
          title="Keep your wallet private"
          message="Open Capnora with Face ID, your fingerprint or your phone’s passcode. It works without signal."
        />
        <RowGroup>
          <ListRow
            icon="finger-print"
            title="Lock Capnora"
            subtitle="On this phone"
            action={
              <Switch
                label="Lock Capnora"
                isOn={timeoutMs !== null}
                onChange={(isOn) => save.run(isOn ? MINUTE_MS : null)}
              />
            }
          />
        </RowGroup>
        {timeoutMs !== null && (
          <>
            <SectionHeader title="When to lock" />
            <RowGroup>
              {TIMEOUT_OPTIONS.map(({ value, label }) => (
                <ListRow
                  key={value}
                  title={label}
                  selection={{ role: 'radio', isSelected: value === timeoutMs }}
                  onPress={() => save.run(value)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
