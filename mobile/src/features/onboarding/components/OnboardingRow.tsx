import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Onboarding } from '@/api/schema.gen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';

import { OnboardingProgress } from './OnboardingProgress';

/** One onboarding with its progress. By default it is titled with its plan. */
export function OnboardingRow({
  onboarding,
  ...rowProps
}: Partial<ListRowProps> & { onboarding: Onboarding }): ReactNode {
  const navigation = useNavigation();
  const detailScreen = useWorkspace().organization ? 'MemberOnboarding' : 'Onboarding';
  return (
    <ListRow
      icon="rocket"
      title={onboarding.planName}
      onPress={() => navigation.navigate(detailScreen, { onboardingId: onboarding.id })}
      {...rowProps}
    >
      <OnboardingProgress onboarding={onboarding} />
    </ListRow>
  );
}
