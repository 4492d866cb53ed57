import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { HeaderButton } from '@/components/ui/IconButton';
import { MeterCard } from '@/components/ui/MeterCard';
import type { ScreenProps } from '@/config/routes';

import { useCaseTargets } from '../hooks/useCaseTargets';
import { TARGET_ADVICE } from '../presentation';

export function CaseTargetsScreen({ navigation }: ScreenProps<'CaseTargets'>): ReactNode {
  const query = useCaseTargets();
  const editButton = (
    <HeaderButton icon="create-outline" label="Edit targets" onPress={() => navigation.navigate('EditCaseTargets')} />
  );
  return (
    <Screen header={<Header title="Case targets" actions={editButton} />}>
      <LoadedContent query={query}>
        {({ standard, meters, metCount }) => (
          <ScrollBody onRefresh={query.refetch}>
            <Banner
              tone="primary"
              icon="information-circle"
              title={`Based on ${standard.label}.`}
              message={TARGET_ADVICE}
            />
            <MeterCard
              title="Still to reach"
              summary={meters.length - metCount}
              meters={meters.filter(({ isTargetMet }) => !isTargetMet)}
            />
            <MeterCard title="Reached" summary={metCount} meters={meters.filter(({ isTargetMet }) => isTargetMet)} />
          </ScrollBody>
        )}
      </LoadedContent>
    </Screen>
  );
}
