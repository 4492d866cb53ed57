import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { TargetsForm } from '@/features/targets/components/TargetsForm';

import { CASE_STANDARDS } from '../caseTargets';
import { useCaseTargets } from '../hooks/useCaseTargets';
import { TARGET_ADVICE } from '../presentation';

const TITLE = 'Edit case targets';

export function EditCaseTargetsScreen(): ReactNode {
  return (
    <LoadedContent query={useCaseTargets()} fallbackHeader={<Header isModal title={TITLE} />}>
      {({ standard, targetSet }) => (
        <TargetsForm
          title={TITLE}
          advice={TARGET_ADVICE}
          standardLabel="Accreditor"
          standards={CASE_STANDARDS}
          standard={standard}
          targetSet={targetSet}
        />
      )}
    </LoadedContent>
  );
}
