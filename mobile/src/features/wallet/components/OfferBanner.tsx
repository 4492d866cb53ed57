import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CredentialOffer } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';

export function OfferBanner({ offer }: { offer: CredentialOffer }): ReactNode {
  const navigation = useNavigation();
  return (
    <Banner
      tone="primary"
      icon="sparkles"
      message={`${offer.organizationName} has credentials on file for you. Add them without typing.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('CredentialOffers', { memberId: offer.memberId }) }}
    />
  );
}
