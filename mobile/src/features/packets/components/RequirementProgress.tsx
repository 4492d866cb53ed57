import type { ReactNode } from 'react';

import { hasStatus } from '@/api/errors';
import type { Packet, RequirementStatus } from '@/api/schema.gen';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { Column, Row } from '@/components/layout/Stack';
import type { ButtonProps } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/UserContext';
import { RequirementRow } from '@/features/requirements/components/RequirementRow';
import { useWalletFix } from '@/features/requirements/hooks/useWalletFix';
import { joinDetails } from '@/utils/text';

import { useIncludeCredential, usePacketRequirements } from '../hooks/useFilledPackets';

/** How much of its requirement set a packet fills, and each gap with its reason. */
export function RequirementProgress({ packet }: { packet: Packet }): ReactNode {
  const query = usePacketRequirements(packet.id);
  const inclusion = useIncludeCredential(packet);
  const getWalletFix = useWalletFix();
  const isOwn = useCurrentUser().id === packet.ownerId;
  // A packet outlives the membership whose requirements filled it.
  if (hasStatus(query.error, 404)) return null;
  if (!query.data) return <PendingContent query={query} />;

  const { items, source, memberName } = query.data;
  const gaps = items.filter(({ gap }) => gap !== undefined);
  const filledCount = items.length - gaps.length;

  function getFix(item: RequirementStatus): ButtonProps | undefined {
    const { gap, credentialId } = item;
    if (gap === 'not_included' && credentialId) {
      return { label: 'Include', isDisabled: inclusion.isRunning, onPress: () => inclusion.run(credentialId) };
    }
    return isOwn && !packet.organizationName ? getWalletFix(item) : undefined;
  }

  return (
    <>
      <Card>
        <Row>
          <IconTile icon="sparkles" />
          <Column gap="none" isFlexible>
            <Text variant="strong">{`${filledCount} of ${items.length} filled ${isOwn ? 'from your wallet' : `for ${memberName}`}`}</Text>
            <Text variant="caption" color="secondaryText">
              {joinDetails(source.facilityId && source.name, source.setName)}
            </Text>
          </Column>
        </Row>
        <ProgressBar label="Requirements filled" fraction={items.length > 0 ? filledCount / items.length : 1} />
      </Card>
      {gaps.length > 0 && <SectionHeader title="Missing" />}
      <RowGroup>
        {gaps.map((item) => (
          <RequirementRow key={item.itemId} item={item} icon="alert-circle" tone="warning" fix={getFix(item)} />
        ))}
      </RowGroup>
      {gaps.length > 0 && (
        <Text variant="caption" color="secondaryText" align="center">
          Recipients see which items aren’t included.
        </Text>
      )}
    </>
  );
}
