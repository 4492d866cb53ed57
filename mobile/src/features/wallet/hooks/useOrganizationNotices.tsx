import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useOwnRequirements } from '@/features/requirements/hooks/useOwnRequirements';
import { countCredentialsToFix } from '@/features/requirements/requirementRules';
import { InvitationBanners, useInvitations } from '@/features/workspace/components/InvitationBanners';
import { formatCount } from '@/utils/text';

import { useCredentialOffers } from './useCredentialOffers';
import { OfferBanner } from '../components/OfferBanner';

/** Returns banners for what organizations await from the user, or null when there is none. */
export function useOrganizationNotices(): ReactNode {
  const navigation = useNavigation();
  const invitations = useInvitations();
  const awaiting = useOwnRequirements().data?.filter((requirements) => countCredentialsToFix(requirements) > 0) ?? [];
  const offer = useCredentialOffers().data?.at(0);
  if (invitations.length + awaiting.length === 0 && !offer) return null;
  return (
    <>
      <InvitationBanners invitations={invitations} />
      {awaiting.map((requirements) => (
        <Banner
          key={requirements.memberId}
          tone="primary"
          icon="business"
          message={`${requirements.organizationName} needs you to share or fix ${formatCount(countCredentialsToFix(requirements), 'credential')}.`}
          action={{ label: 'Review', onPress: () => navigation.navigate('Requirements') }}
        />
      ))}
      {offer && <OfferBanner offer={offer} />}
    </>
  );
}
