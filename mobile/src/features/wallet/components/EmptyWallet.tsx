import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CatalogEntry } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrentUser } from '@/contexts/UserContext';
import { PROFESSION_PLURALS } from '@/features/account/professions';

import { getCredentialIcon } from '../presentation';

export function EmptyWallet({ catalog }: { catalog: CatalogEntry[] }): ReactNode {
  const navigation = useNavigation();
  const { profession = 'other' } = useCurrentUser();
  const starters = catalog.filter((entry) => entry.starterFor?.includes(profession));
  return (
    <>
      <EmptyState
        icon="wallet"
        title="Your wallet is empty"
        message={'Add a license or certification once.\nWe’ll remind you before it expires.'}
        action={{
          label: 'Add your first credential',
          icon: 'add',
          onPress: () => navigation.navigate('AddCredential'),
        }}
      />
      {starters.length > 0 && <SectionHeader title={`Most ${PROFESSION_PLURALS[profession]} start with`} />}
      <RowGroup>
        {starters.map((entry) => (
          <ListRow
            key={entry.title}
            icon={getCredentialIcon(entry)}
            title={entry.title}
            subtitle={entry.description}
            onPress={() => navigation.navigate('AddCredential', { prefill: { title: entry.title } })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="sparkles"
          title="Start from your files"
          subtitle="Read PDFs or a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      </RowGroup>
    </>
  );
}
