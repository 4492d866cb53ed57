import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Member } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedList } from '@/components/layout/PagedList';
import { RowGroup } from '@/components/ui/Card';
import { RequestRow } from '@/features/requests/components/RequestRow';
import { useOrganizationRequests } from '@/features/requests/hooks/useRequests';

import { OnboardingRow } from './OnboardingRow';
import { usePipeline } from '../hooks/useOnboardings';
import { STAGE_PILLS } from '../onboardingRules';

/** One member's onboardings, requests and signed forms, as a tab of Member detail. */
export function MemberForms({ member: { id: memberId, status, isClinical } }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const onboardings = usePipeline(memberId).data ?? [];
  const assignForm = {
    label: 'Assign a form',
    onPress: () => navigation.navigate('SendRequest', { memberIds: [memberId] }),
  };
  return (
    <PagedList
      query={useOrganizationRequests({ memberId })}
      header={
        onboardings.length > 0 && (
          <RowGroup>
            {onboardings.map((onboarding) => (
              <OnboardingRow
                key={onboarding.id}
                onboarding={onboarding}
                subtitle={STAGE_PILLS[onboarding.stage].label}
              />
            ))}
          </RowGroup>
        )
      }
      renderRow={(request) => <RequestRow request={request} />}
      emptyState={
        <EmptyState
          icon="create"
          title="No forms or requests"
          message="What you ask for and what they sign is kept here."
          action={status !== 'removed' && isClinical ? { ...assignForm, variant: 'secondary' } : undefined}
        />
      }
    />
  );
}
