import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useTwoStepStatus } from '@/hooks/useTwoStepStatus';

import { TwoStepControls } from '../components/TwoStepControls';
import { TwoStepOffer } from '../components/TwoStepOffer';

export function TwoStepScreen(): ReactNode {
  return (
    <Screen header={<Header title="Two-step sign-in" />}>
      <LoadedContent query={useTwoStepStatus()}>
        {({ isEnabled, recoveryCodeCount }) => (
          <ScrollBody>
            {isEnabled ? <TwoStepControls recoveryCodeCount={recoveryCodeCount} /> : <TwoStepOffer />}
          </ScrollBody>
        )}
      </LoadedContent>
    </Screen>
  );
}
