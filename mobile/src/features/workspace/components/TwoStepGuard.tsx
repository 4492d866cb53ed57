import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useTwoStepStatus } from '@/hooks/useTwoStepStatus';

import { WorkspaceSwitcher } from './WorkspaceSwitcher';

interface TwoStepGuardProps {
  organizationName: string;
  children: ReactNode;
}

/** Replaces an admin screen, whose requests the server would refuse, until the user has two-step sign-in. */
export function TwoStepGuard({ organizationName, children }: TwoStepGuardProps): ReactNode {
  const { navigate } = useNavigation();
  const header = <Header title="Admin access" eyebrow={<WorkspaceSwitcher />} />;
  return (
    <LoadedContent query={useTwoStepStatus()} fallbackHeader={header}>
      {({ isEnabled }) =>
        isEnabled ? (
          children
        ) : (
          <Screen header={header}>
            <ScrollBody>
              <EmptyState
                icon="shield-checkmark"
                title="Two-step sign-in is required"
                message={`${organizationName} asks its admins to use an authenticator app. It takes about a minute.`}
                action={{ label: 'Set it up', onPress: () => navigate('TwoStep') }}
              />
            </ScrollBody>
          </Screen>
        )
      }
    </LoadedContent>
  );
}
