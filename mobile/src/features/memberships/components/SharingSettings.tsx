import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Membership } from '@/api/schema.gen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Switch } from '@/components/ui/Switch';
import { OnboardingRow } from '@/features/onboarding/components/OnboardingRow';
import { useOwnOnboardings } from '@/features/onboarding/hooks/useOnboardings';
import { useMembershipChanges } from '@/features/organization/hooks/useOrganizationOperations';
import { useOwnRequirements } from '@/features/requirements/hooks/useOwnRequirements';
import { describeProgress } from '@/features/requirements/requirementRules';
import { OfferBanner } from '@/features/wallet/components/OfferBanner';
import { useCredentialOffers } from '@/features/wallet/hooks/useCredentialOffers';
import { useUpdateSharing } from '@/features/workspace/hooks/useMemberships';
import { useAction } from '@/hooks/useAction';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

const SEPARATE_GRANTS = [
  { name: 'sharesResume', icon: 'briefcase', title: 'Resume', subtitle: 'Contact details, work, education and gaps' },
  { name: 'sharesCaseTotals', icon: 'pulse', title: 'Case totals', subtitle: 'Never individual cases' },
  { name: 'sharesMilestones', icon: 'flag', title: 'Milestones', subtitle: 'What’s due and what’s done' },
  {
    name: 'allowsPackets',
    icon: 'paper-plane',
    title: 'May send packets on my behalf',
    subtitle: 'You see each link and can revoke it',
  },
] as const;

export function SharingSettings({ membership }: { membership: Membership }): ReactNode {
  const { id: memberId, organization, shareConsent, credentialIds, isOwner } = membership;
  const navigation = useNavigation();
  const offer = useCredentialOffers().data?.find((candidate) => candidate.memberId === memberId);
  const openOnboardings = (useOwnOnboardings().data ?? []).filter(
    (onboarding) => onboarding.memberId === memberId && onboarding.stage !== 'complete',
  );
  const requirements = useOwnRequirements().data?.find((entry) => entry.memberId === memberId);
  const requiredItems = requirements?.checklists.flatMap(({ items }) => items) ?? [];
  const updateSharing = useUpdateSharing(memberId);
  const { endMembership } = useMembershipChanges();
  const update = useAction(updateSharing);
  const consequence = `${organization.name} loses access right away, and packet links it made stop working.`;
  const withdrawal = useConfirmedAction(
    {
      title: 'Stop sharing?',
      message: consequence,
      confirmLabel: 'Stop sharing',
      successMessage: 'Sharing turned off',
    },
    () => updateSharing({ shareConsent: false }),
  );
  const departure = useConfirmedAction(
    {
      title: `Leave ${organization.name}?`,
      message: `${consequence} It keeps signed forms and time records.`,
      confirmLabel: 'Leave',
      successMessage: 'You left the organization',
    },
    () => endMembership(memberId).then(() => navigation.goBack()),
  );
  const chooseCredentials = (): void => navigation.navigate('ChooseSharedCredentials', { memberId });

  return (
    <ScrollBody>
      {offer && <OfferBanner offer={offer} />}
      <RowGroup>
        {openOnboardings.map((onboarding) => (
          <OnboardingRow key={onboarding.id} onboarding={onboarding} />
        ))}
        {requiredItems.length > 0 && (
          <ListRow
            icon="checkbox"
            title="Requirements"
            subtitle={describeProgress(requiredItems)}
            onPress={() => navigation.navigate('Requirements')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={shareConsent ? 'shield-checkmark' : 'lock-closed'}
          tone={shareConsent ? 'success' : 'neutral'}
          title={shareConsent ? 'Sharing is on' : 'Sharing is off'}
          subtitle={shareConsent ? 'Admins see only what you choose below.' : 'Admins see none of your records.'}
          action={
            <Switch
              label="Share with this organization"
              isOn={shareConsent}
              onChange={(isOn) => (isOn ? chooseCredentials() : withdrawal.run())}
            />
          }
        />
      </RowGroup>
      {shareConsent && (
        <>
          <SectionHeader title="What it sees" />
          <RowGroup>
            <ListRow
              icon="wallet"
              title="Credentials"
              subtitle={`${credentialIds.length} shared`}
              onPress={chooseCredentials}
            />
            {SEPARATE_GRANTS.map(({ name, ...row }) => (
              <ListRow
                key={name}
                {...row}
                action={
                  <Switch
                    label={row.title}
                    isOn={membership[name]}
                    isDisabled={update.isRunning}
                    onChange={(isOn) => update.run({ [name]: isOn })}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <RowGroup>
        <ListRow
          icon="eye"
          title="Access history"
          subtitle="Who opened what"
          onPress={() => navigation.navigate('AccessHistory', { memberId })}
        />
        {!isOwner && <ListRow icon="exit" tone="danger" title="Leave organization" onPress={departure.run} />}
      </RowGroup>
    </ScrollBody>
  );
}
