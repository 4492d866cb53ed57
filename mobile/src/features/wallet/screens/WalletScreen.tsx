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
import { useOwnRequirements } from '@/features/requirements/hooks/useOwnRequirements';
import { REQUIREMENT_PILLS } from '@/features/requirements/requirementRules';
import { WorkspaceSwitcher } from '@/features/workspace/components/WorkspaceSwitcher';
import { useRefreshMemberships } from '@/features/workspace/hooks/useMemberships';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';
import { matchesSearch } from '@/utils/text';

import { CredentialRow } from '../components/CredentialRow';
import { EmptyWallet } from '../components/EmptyWallet';
import { MissingItemRow } from '../components/MissingItemRow';
import { formatGreeting } from '../greeting';
import { useCatalog } from '../hooks/useCatalog';
import { useCredentials } from '../hooks/useCredentials';
import { useMissingItems } from '../hooks/useMissingItems';
import { useOrganizationNotices } from '../hooks/useOrganizationNotices';
import { buildPortfolioPacket } from '../portfolio';
import { STATUS_PILLS } from '../presentation';
import { buildWalletGroups, filterByStatus, omitAddedItems, searchCredentials } from '../walletGroups';

type WalletStatus = CredentialStatus | 'missing';

const STATUSES: WalletStatus[] = ['valid', 'expiring', 'expired', 'missing'];

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>): ReactNode {
  const query = useCredentials();
  const credentials = query.data ?? [];
  const requirements = useOwnRequirements();
  const missingItems = omitAddedItems(useMissingItems(requirements.data), credentials);
  const hasItems = credentials.length + missingItems.length > 0;
  const notices = useOrganizationNotices();
  const { kind, organizations } = useWorkspace();
  const refreshMemberships = useRefreshMemberships();
  const catalog = useCatalog();
  const today = useToday();
  const greeting = formatGreeting(useCurrentUser().name, useServices().clock.getCurrentTime());
  /** Null while the search bar is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedStatus, setSelectedStatus] = useState<WalletStatus | null>(null);
  const isSearching = searchText !== null;
  const matches = searchCredentials(
    selectedStatus ? filterByStatus(credentials, selectedStatus) : credentials,
    searchText ?? '',
  );
  const missingMatches =
    (selectedStatus ?? 'missing') === 'missing'
      ? missingItems.filter(({ prefill }) => matchesSearch(searchText ?? '', [prefill.title, prefill.state]))
      : [];

  const hasChecklists = missingItems.length > 0 || requirements.data?.some(({ checklists }) => checklists.length > 0);
  const stats = STATUSES.filter((status) => status !== 'missing' || hasChecklists).map((status) => ({
    label: (status === 'missing' ? REQUIREMENT_PILLS.missing : STATUS_PILLS[status]).label,
    value: (status === 'missing' ? missingItems : filterByStatus(credentials, status)).length,
    isSelected: status === selectedStatus,
    onPress: () => setSelectedStatus(status === selectedStatus ? null : status),
  }));

  const portfolioAction = {
    label: 'Start a packet',
    onPress: () => navigation.navigate('AddPacket', buildPortfolioPacket(credentials)),
  };

  function resetFilters(newSearchText: string | null): void {
    setSelectedStatus(null);
    setSearchText(newSearchText);
  }

  const header = (
    <Header
      eyebrow={organizations.length > 0 ? <WorkspaceSwitcher /> : greeting}
      title="Wallet"
      actions={
        <>
          {hasItems && (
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
      {hasItems &&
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
            onRefresh={() => Promise.all([query.refetch(), requirements.refetch(), refreshMemberships()])}
            header={!isSearching && notices}
            groups={buildWalletGroups(matches, missingMatches, kind === 'trainee' ? portfolioAction : undefined)}
            renderRow={(item) =>
              'prefill' in item ? (
                <MissingItemRow item={item} />
              ) : (
                <CredentialRow
                  credential={item}
                  today={today}
                  onPress={() => navigation.navigate('CredentialDetail', { credentialId: item.id })}
                />
              )
            }
            emptyState={hasItems ? <NoResults onClear={() => resetFilters(null)} /> : <EmptyWallet catalog={catalog} />}
          />
        )}
      </LoadedContent>
      {hasItems && <FloatingButton label="Add credential" onPress={() => navigation.navigate('AddCredential')} />}
    </Screen>
  );
}
