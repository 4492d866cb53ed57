import type { ReactNode } from 'react';

import { StatusPill } from '@/components/ui/StatusPill';

export function OverduePill(): ReactNode {
  return <StatusPill label="Overdue" icon="alert-circle" tone="danger" />;
}
