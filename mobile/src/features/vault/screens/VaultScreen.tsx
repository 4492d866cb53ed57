import { type ReactNode, useState } from 'react';

import type { VaultEntryKind } from '@/api/schema.gen';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { ChipBar } from '@/components/layout/ChipBar';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SearchBar } from '@/components/ui/SearchBar';
import type { ScreenProps } from '@/config/routes';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { VaultRow } from '../components/VaultRow';
import { useVaultEntries } from '../hooks/useVault';

const KIND_OPTIONS: { value: VaultEntryKind | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'credential', label: 'Credentials' },
  { value: 'signed_form', label: 'Signed forms' },
  { value: 'organization_file', label: 'Our files' },
];

export function VaultScreen({ navigation }: ScreenProps<'Vault'>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<VaultEntryKind>();
  const search = useDebouncedValue(searchText.trim()) || undefined;

  function clearFilters(): void {
    setSearchText('');
    setKind(undefined);
  }

  return (
    <Screen
      header={
        <Header title="Vault">
          <SearchBar label="Search people and documents" value={searchText} onChange={setSearchText} />
        </Header>
      }
    >
      <ChipBar options={KIND_OPTIONS} selectedValue={kind} onSelect={setKind} />
      <PagedList
        query={useVaultEntries({ search, kind })}
        getGroupTitle={({ memberName }) => memberName}
        renderRow={(entry) => <VaultRow entry={entry} />}
        emptyState={
          search || kind ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="file-tray-full"
              title="The vault is empty"
              message="Documents appear as members share them. Add your own from a member’s Files."
              action={{ label: 'Open the roster', variant: 'secondary', onPress: () => navigation.navigate('Roster') }}
            />
          )
        }
      />
    </Screen>
  );
}
