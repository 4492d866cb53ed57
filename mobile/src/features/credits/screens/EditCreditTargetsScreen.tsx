import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { TargetsForm } from '@/features/targets/components/TargetsForm';

import { BOARDS } from '../boards';
import { useCreditProgress } from '../hooks/useCreditProgress';

export function EditCreditTargetsScreen(): ReactNode {
  const title = 'Edit credit targets';
  return (
    <LoadedContent query={useCreditProgress()} fallbackHeader={<Header isModal title={title} />}>
      {({ board, targetSet }) => (
        <TargetsForm
          hasCycle
          title={title}
          advice="Requirements change, so confirm yours with your board."
          standardLabel="Board"
          standards={BOARDS}
          standard={board}
          targetSet={targetSet}
        />
      )}
    </LoadedContent>
  );
}
