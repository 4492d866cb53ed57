import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Credential } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header, HeaderSummary } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { AttachmentList } from '@/features/documents/components/AttachmentList';
import { ReminderRow } from '@/features/reminders/components/ReminderRow';
import { useToday } from '@/hooks/useToday';
import { useSyncPill } from '@/sync/useSyncPill';
import { countDaysBetween } from '@/utils/dates';
import { findLoadedRecord } from '@/utils/loadable';
import { formatCount } from '@/utils/text';

import { CredentialFacts } from '../components/CredentialFacts';
import { SharedWithRow } from '../components/SharedWithRow';
import { useCredentialActions } from '../hooks/useCredentialActions';
import { useCredentials, usePrefetchEarlierVersions } from '../hooks/useCredentials';
import { CATEGORIES, describeTimeLeft, formatCredentialTitle, getStatusPill } from '../presentation';

export function CredentialDetailScreen({ navigation, route }: ScreenProps<'CredentialDetail'>): ReactNode {
  const { credentialId } = route.params;
  const query = findLoadedRecord(useCredentials(), credentialId);
  const prefetchEarlierVersions = usePrefetchEarlierVersions(credentialId);

  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Credential" />}>
      {(credential) => (
        <Screen header={<CredentialHeader credential={credential} />}>
          <ScrollBody onRefresh={query.refetch}>
            <CredentialFacts credential={credential} />
            <AttachmentList documentIds={credential.fileIds} />
            <RowGroup>
              {credential.expiresOn !== undefined && !credential.archived && (
                <ReminderRow credentialId={credentialId} />
              )}
              {credential.fileIds.length === 0 && (
                <ListRow
                  icon="attach"
                  title="Attach a copy"
                  subtitle="A photo or PDF for packets"
                  onPress={() => navigation.navigate('EditCredential', { credentialId })}
                />
              )}
              <SharedWithRow credentialId={credentialId} />
              {credential.versionNumber > 1 && (
                <ListRow
                  icon="time"
                  title="Earlier versions"
                  subtitle={`${formatCount(credential.versionNumber - 1, 'version')} before this one`}
                  onPressIn={prefetchEarlierVersions}
                  onPress={() => navigation.navigate('EarlierVersions', { credentialId })}
                />
              )}
            </RowGroup>
          </ScrollBody>
          <CredentialFooter credential={credential} />
        </Screen>
      )}
    </LoadedContent>
  );
}

function CredentialFooter({ credential }: { credential: Credential }): ReactNode {
  const navigation = useNavigation();
  const isRenewable = credential.expiresOn !== undefined;
  return (
    <Footer>
      <Button
        isFlexible
        label="Share"
        icon="share-outline"
        variant={isRenewable ? 'secondary' : 'primary'}
        onPress={() =>
          navigation.navigate('AddPacket', { name: formatCredentialTitle(credential), credentialIds: [credential.id] })
        }
      />
      {isRenewable && (
        <Button
          isFlexible
          label="Renew"
          icon="refresh"
          onPress={() => navigation.navigate('RenewCredential', { credentialId: credential.id })}
        />
      )}
    </Footer>
  );
}

function CredentialHeader({ credential }: { credential: Credential }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { archiveToggle, deletion } = useCredentialActions(credential);
  const syncPill = useSyncPill(credential.id);
  const title = formatCredentialTitle(credential);
  const archiveText = credential.archived
    ? { title: 'Restore', subtitle: 'Track its expiry again' }
    : { title: 'Archive', subtitle: 'Keep it on file without tracking its expiry' };

  return (
    <Header
      actions={
        <>
          <HeaderButton
            icon="create-outline"
            label="Edit"
            onPress={() => navigation.navigate('EditCredential', { credentialId: credential.id })}
          />
          <HeaderMenu
            title={title}
            actions={[
              credential.expiresOn === undefined && {
                icon: 'refresh',
                title: 'Add a newer version',
                subtitle: 'Keep this one as an earlier version',
                onPress: () => navigation.navigate('RenewCredential', { credentialId: credential.id }),
              },
              { icon: 'archive', ...archiveText, onPress: archiveToggle.run },
              { icon: 'trash', tone: 'danger', title: 'Delete', onPress: deletion.run },
            ]}
          />
        </>
      }
    >
      <HeaderSummary eyebrow={CATEGORIES[credential.category].label} title={title}>
        <StatusPill {...getStatusPill(credential)} />
        {credential.expiresOn !== undefined && (
          <Text color="onBrandSecondary">{describeTimeLeft(countDaysBetween(today, credential.expiresOn))}</Text>
        )}
        {syncPill && <StatusPill {...syncPill} />}
      </HeaderSummary>
    </Header>
  );
}
