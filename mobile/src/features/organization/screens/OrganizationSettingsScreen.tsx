import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { useMemberships } from '@/features/workspace/hooks/useMemberships';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { ORGANIZATION_TYPES } from '@/features/workspace/organizationTypes';
import { joinDetails } from '@/utils/text';

import { OwnerActions } from '../components/OwnerActions';

export function OrganizationSettingsScreen({ navigation }: ScreenProps<'OrganizationSettings'>): ReactNode {
  const { id, name, type, leadTimeDays } = useOrganization();
  const membership = useMemberships().data?.find(({ orgId, status }) => orgId === id && status === 'active');
  return (
    <Screen header={<Header title="Organization" />}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            icon={ORGANIZATION_TYPES[type].icon}
            title={name}
            subtitle={joinDetails(ORGANIZATION_TYPES[type].label, `${leadTimeDays}-day warning`)}
            onPress={() => navigation.navigate('EditOrganization')}
          />
        </RowGroup>
        <SectionHeader title="What you require" />
        <RowGroup>
          <ListRow icon="business" title="Facilities" onPress={() => navigation.navigate('Facilities')} />
          <ListRow icon="list" title="Requirement sets" onPress={() => navigation.navigate('RequirementSets')} />
          <ListRow icon="create" title="Forms" onPress={() => navigation.navigate('FormTemplates')} />
          <ListRow icon="albums" title="Onboarding plans" onPress={() => navigation.navigate('OnboardingPlans')} />
        </RowGroup>
        <SectionHeader title="People" />
        <RowGroup>
          <ListRow
            icon="mail"
            title="Invitations"
            onPress={() => navigation.navigate('People', { group: 'invited' })}
          />
          <ListRow icon="key" title="Admins" onPress={() => navigation.navigate('People', { group: 'admins' })} />
          <ListRow icon="shield-checkmark" title="Admin sign-in" onPress={() => navigation.navigate('TwoStepPolicy')} />
          {membership && (
            <ListRow
              icon="person"
              title="Your membership"
              subtitle="What you share from your own wallet"
              onPress={() => navigation.navigate('Membership', { memberId: membership.id })}
            />
          )}
        </RowGroup>
        {membership?.isOwner && <OwnerActions />}
      </ScrollBody>
    </Screen>
  );
}
