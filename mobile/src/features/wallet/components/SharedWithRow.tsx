import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Membership } from '@/api/schema.gen';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { Sheet } from '@/components/feedback/Sheet';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useMemberships, useUpdateSharing } from '@/features/workspace/hooks/useMemberships';
import { ORGANIZATION_TYPES } from '@/features/workspace/organizationTypes';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { combineLoadables } from '@/utils/loadable';
import { formatCount } from '@/utils/text';

import { useCredentialPackets } from '../hooks/useCredentialPackets';

/** Names who can see a credential, and opens the sheet that changes it. */
export function SharedWithRow({ credentialId }: { credentialId: string }): ReactNode {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const query = combineLoadables(useMemberships(), useCredentialPackets(credentialId));
  const [allMemberships, packets] = query.data ?? [[], []];
  const memberships = allMemberships.filter(({ status }) => status === 'active');
  const names = memberships
    .filter(({ shareConsent, credentialIds }) => shareConsent && credentialIds.includes(credentialId))
    .map(({ organization }) => organization.name);
  const summary = [
    names.length > 1 ? formatCount(names.length, 'organization') : names[0],
    packets.length > 0 && formatCount(packets.length, 'packet'),
  ]
    .filter(Boolean)
    .join(' and ');

  return (
    <>
      <ListRow
        icon="business"
        title="Shared with"
        subtitle={query.data ? summary || 'Only you' : 'Organizations and packets'}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Shared with" onClose={sheet.close}>
          {!query.data && <PendingContent query={query} />}
          <RowGroup isInset>
            {memberships.map((membership) => (
              <GrantRow key={membership.id} membership={membership} credentialId={credentialId} />
            ))}
            {packets.map(({ id, name, activeLinkCount }) => (
              <ListRow
                key={id}
                icon="folder-open"
                title={name}
                subtitle={activeLinkCount > 0 ? formatCount(activeLinkCount, 'active link') : 'No active link'}
                onPress={() => {
                  sheet.close();
                  navigation.navigate('PacketDetail', { packetId: id });
                }}
              />
            ))}
            {query.data && memberships.length + packets.length === 0 && (
              <ListRow
                icon="lock-closed"
                title="Only you can see this"
                subtitle="Put it in a packet to send it to someone."
              />
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

function GrantRow({ membership, credentialId }: { membership: Membership; credentialId: string }): ReactNode {
  const { id, organization, shareConsent, credentialIds } = membership;
  const update = useAction(useUpdateSharing(id));
  return (
    <ListRow
      icon={ORGANIZATION_TYPES[organization.type].icon}
      title={organization.name}
      subtitle={shareConsent ? undefined : 'Sees nothing while sharing is off'}
      action={
        <Switch
          label={`Share with ${organization.name}`}
          isOn={credentialIds.includes(credentialId)}
          isDisabled={update.isRunning}
          onChange={(isOn) =>
            update.run(isOn ? { grantCredentialIds: [credentialId] } : { withdrawCredentialIds: [credentialId] })
          }
        />
      }
    />
  );
}
