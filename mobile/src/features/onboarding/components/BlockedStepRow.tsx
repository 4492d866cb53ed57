import type { ReactNode } from 'react';

import type { BlockedOnboardingStep } from '@/api/schema.gen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';

export function BlockedStepRow({
  step,
  ...rowProps
}: Pick<ListRowProps, 'subtitle' | 'onPress'> & { step: BlockedOnboardingStep }): ReactNode {
  return <ListRow icon="pause-circle" tone="warning" title={step.title} {...rowProps} />;
}
