import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

export function NoPlans(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="albums"
      title="No plans yet"
      message="A plan bundles the credentials and forms that every new hire or student owes you."
      action={{ label: 'Create a plan', icon: 'add', onPress: () => navigation.navigate('OnboardingPlanForm') }}
    />
  );
}
