import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ShareLink } from '@/api/schema.gen';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useToday } from '@/hooks/useToday';
import type { Loadable } from '@/utils/loadable';

import { useRevokeShareLink } from '../hooks/useShareLinks';
import { describeLink, formatLinkTitle } from '../packetRules';

export function ShareLinkList({ links }: { links: Loadable<ShareLink[]> }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const revocation = useRevokeShareLink();
  if (!links.data) return <PendingContent query={links} />;

  return (
    <>
      <SectionHeader title="Links" />
      <RowGroup>
        {links.data.length === 0 && (
          <ListRow
            icon="link"
            tone="neutral"
            title="No links yet"
            subtitle="A link opens in any browser, with no account."
          />
        )}
        {links.data.map((link) => (
          <ListRow
            key={link.id}
            icon={link.state === 'active' ? 'link' : 'unlink'}
            tone={link.state === 'active' ? 'primary' : 'neutral'}
            title={formatLinkTitle(link)}
            subtitle={describeLink(link, today)}
            onPress={() => navigation.navigate('ShareLink', { packetId: link.packetId, linkId: link.id })}
            action={
              link.state === 'active' && (
                <TextButton
                  label="Revoke"
                  accessibilityLabel={`Revoke ${formatLinkTitle(link)}`}
                  tone="danger"
                  onPress={() => revocation.run(link.id)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
