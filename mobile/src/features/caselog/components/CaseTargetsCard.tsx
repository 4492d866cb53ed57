import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PendingContent } from '@/components/feedback/LoadedContent';
import { MeterCard } from '@/components/ui/MeterCard';

import { useCaseTargets } from '../hooks/useCaseTargets';

const SHOWN_TARGET_COUNT = 3;

export function CaseTargetsCard(): ReactNode {
  const navigation = useNavigation();
  const query = useCaseTargets();
  if (!query.data) return <PendingContent query={query} />;
  return (
    <MeterCard
      title="Toward your targets"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all case targets',
        onPress: () => navigation.navigate('CaseTargets'),
      }}
      meters={query.data.meters.slice(0, SHOWN_TARGET_COUNT)}
    />
  );
}
