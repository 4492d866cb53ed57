import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { Switch } from '@/components/ui/Switch';
import type { ScreenProps } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useTwoStepStatus } from '@/hooks/useTwoStepStatus';

import { useSaveTwoStepPolicy, useTwoStepPolicy } from '../hooks/useTwoStep';

const ENABLED_PILL: StatusPillProps = { label: 'On', icon: 'checkmark-circle', tone: 'success' };
const DISABLED_PILL: StatusPillProps = { label: 'Off', icon: 'lock-open', tone: 'warning' };

export function TwoStepPolicyScreen({ navigation }: ScreenProps<'TwoStepPolicy'>): ReactNode {
  const query = useTwoStepPolicy();
  const savePolicy = useAction(useSaveTwoStepPolicy());
  const needsOwnSetup = useTwoStepStatus().data?.isEnabled === false;

  return (
    <Screen header={<Header title="Admin sign-in" />}>
      <LoadedContent query={query}>
        {({ isRequired, admins }) => (
          <GroupedList
            onRefresh={query.refetch}
            header={
              <Column>
                <RowGroup>
                  <ListRow
                    icon="shield-checkmark"
                    title="Require two steps"
                    subtitle="Admins get access only after they set it up."
                    action={
                      <Switch
                        label="Require two steps"
                        isOn={isRequired}
                        isDisabled={needsOwnSetup}
                        onChange={savePolicy.run}
                      />
                    }
                  />
                </RowGroup>
                {needsOwnSetup && (
                  <Banner
                    tone="primary"
                    icon="key"
                    message="Turn on two-step sign-in for your own account first."
                    action={{ label: 'Set it up', onPress: () => navigation.navigate('TwoStep') }}
                  />
                )}
              </Column>
            }
            groups={[{ header: { title: 'Admins', summary: admins.length }, items: admins }]}
            renderRow={({ name, isEnabled }) => (
              <ListRow
                leading={<Avatar name={name} />}
                title={name}
                trailing={<StatusPill {...(isEnabled ? ENABLED_PILL : DISABLED_PILL)} />}
              />
            )}
            emptyState={null}
          />
        )}
      </LoadedContent>
    </Screen>
  );
}
