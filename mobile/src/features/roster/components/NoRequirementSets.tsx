import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

export function NoRequirementSets({ onLeave }: { onLeave?: () => void }): ReactNode {
  const navigation = useNavigation();

  function createSet(): void {
    onLeave?.();
    navigation.navigate('RequirementSets');
  }

  return (
    <EmptyState
      icon="list"
      title="No requirement sets yet"
      message="Checklists and packets are made from a list of what you require."
      action={{ label: 'Create a set', onPress: createSet }}
    />
  );
}
