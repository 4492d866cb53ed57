import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { type MissingItem, REQUIREMENT_PILLS } from '@/features/requirements/requirementRules';

import { formatCredentialTitle } from '../presentation';

export function MissingItemRow({ item: { prefill, organizationNames } }: { item: MissingItem }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="add"
      tone="neutral"
      title={formatCredentialTitle(prefill)}
      subtitle={`Asked for by ${organizationNames.length > 1 ? `${organizationNames.length} organizations` : organizationNames[0]}`}
      trailing={<StatusPill {...REQUIREMENT_PILLS.missing} />}
      onPress={() => navigation.navigate('AddCredential', { prefill })}
    />
  );
}
