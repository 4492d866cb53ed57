import { type ReactNode, useState } from 'react';

import type { CredentialStatus } from '@/api/schema.gen';
import { NoResults } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { HeaderButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import type { ScreenProps } from '@/config/routes';
import { useServices } from '@/contexts/RuntimeContext';
import { useCurrentUser } from '@/contexts/UserContext';
import { ProfileButton } from '@/features/account/components/ProfileButton';
import { useToday } from '@/hooks/useToday';

import { CredentialRow } from '../components/CredentialRow';
import { EmptyWallet } from '../components/EmptyWallet';
import { formatGreeting } from '../greeting';
import { useCatalog } from '../hooks/useCatalog';
import { useCredentials } from '../hooks/useCredentials';
import { STATUS_PILLS } from '../presentation';
import { buildWalletGroups, filterByStatus, searchCredentials } from '../walletGroups';

const STATUSES: CredentialStatus[] = ['valid', 'expiring', 'expired'];

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>): ReactNode {
  const query = useCredentials();
  const credentials = query.data ?? [];
  const hasCredentials = credentials.length > 0;
  const catalog = useCatalog();
  const today = useToday();
  const greeting = formatGreeting(useCurrentUser().name, useServices().clock.getCurrentTime());
  /** Null while the search bar is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedStatus, setSelectedStatus] = useState<CredentialStatus | null>(null);
  const isSearching = searchText !== null;
  const matches = searchCredentials(
    selectedStatus ? filterByStatus(credentials, selectedStatus) : credentials,
    searchText ?? '',
  );

  const stats = STATUSES.map((status) => ({
    label: STATUS_PILLS[status].label,
    value: filterByStatus(credentials, status).length,
    isSelected: status === selectedStatus,
    onPress: () => setSelectedStatus(status === selectedStatus ? null : status),
  }));

  function resetFilters(newSearchText: string | null): void {
    setSelectedStatus(null);
    setSearchText(newSearchText);
  }

  const header = (
    <Header
      eyebrow={greeting}
      title="Wallet"
      actions={
        <>
          {hasCredentials && (
            <HeaderButton
              icon={isSearching ? 'close' : 'search'}
              label={isSearching ? 'Close search' : 'Search'}
              onPress={() => resetFilters(isSearching ? null : '')}
            />
          )}
          <ProfileButton />
        </>
      }
    >
      {hasCredentials &&
        (isSearching ? (
          <SearchBar autoFocus label="Search your wallet" value={searchText} onChange={setSearchText} />
        ) : (
          <HeaderStats stats={stats} />
        ))}
    </Header>
  );

  return (
    <Screen header={header}>
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            groups={buildWalletGroups(matches)}
            renderRow={(credential) => (
              <CredentialRow
                credential={credential}
                today={today}
                onPress={() => navigation.navigate('CredentialDetail', { credentialId: credential.id })}
              />
            )}
            emptyState={
              hasCredentials ? <NoResults onClear={() => resetFilters(null)} /> : <EmptyWallet catalog={catalog} />
            }
          />
        )}
      </LoadedContent>
      {hasCredentials && <FloatingButton label="Add credential" onPress={() => navigation.navigate('AddCredential')} />}
    </Screen>
  );
}
