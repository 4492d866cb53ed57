import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OwnRequirements } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { listUnsharedIds } from '@/features/requirements/requirementRules';

/** Offers to turn consent on, or to share several required credentials at once. */
export function SharingPrompt({ requirements }: { requirements: OwnRequirements }): ReactNode {
  const { memberId, organizationName, shareConsent } = requirements;
  const navigation = useNavigation();
  const suggestedIds = listUnsharedIds(requirements);
  const chooseCredentials = (): void => navigation.navigate('ChooseSharedCredentials', { memberId, suggestedIds });

  if (!shareConsent) {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed"
        message={`Sharing is off, so ${organizationName} can’t review these.`}
        action={{ label: 'Turn on', onPress: chooseCredentials }}
      />
    );
  }
  if (suggestedIds.length < 2) return null;
  return (
    <Banner
      tone="primary"
      icon="wallet"
      message={`Your wallet has ${suggestedIds.length} credentials that ${organizationName} needs.`}
      action={{ label: 'Share all', onPress: chooseCredentials }}
    />
  );
}
