import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Member, PacketSourceInput } from '@/api/schema.gen';
import { ActionSheet } from '@/components/feedback/ActionSheet';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { Sheet } from '@/components/feedback/Sheet';
import { OptionSheet } from '@/components/form/OptionSheet';
import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRequirementSources } from '@/features/organization/hooks/useRequirementSources';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';

import { NoRequirementSets } from './NoRequirementSets';
import { useMemberOperations } from '../hooks/useMemberOperations';

export function MemberFooter({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const assignSheet = useDisclosure();
  const packetSheet = useDisclosure();
  const { buildPacket } = useMemberOperations(member);
  const build = useAction(async (source: PacketSourceInput) => {
    navigation.navigate('PacketDetail', { packetId: (await buildPacket(source)).id });
  });

  return (
    <Footer>
      <Button isFlexible label="Assign" variant="secondary" onPress={assignSheet.open} />
      {member.status === 'active' && (
        <Button isFlexible label="Build packet" isLoading={build.isRunning} onPress={packetSheet.open} />
      )}
      {assignSheet.isOpen && (
        <ActionSheet
          title={`Assign to ${member.name}`}
          actions={[
            {
              icon: 'checkbox',
              title: 'A checklist',
              subtitle: 'Credentials to share and keep current',
              onPress: () => navigation.navigate('AssignChecklist', { memberId: member.id }),
            },
            {
              icon: 'create',
              title: 'A form',
              subtitle: 'To fill in or sign',
              onPress: () => navigation.navigate('SendRequest', { memberIds: [member.id] }),
            },
            {
              icon: 'cloud-upload',
              title: 'A document request',
              subtitle: 'One file that you need',
              onPress: () => navigation.navigate('SendRequest', { kind: 'upload', memberIds: [member.id] }),
            },
            {
              icon: 'rocket',
              title: 'An onboarding plan',
              subtitle: 'Credentials and forms together',
              onPress: () => navigation.navigate('StartOnboarding', { memberIds: [member.id] }),
            },
            member.status === 'active' && {
              icon: 'business',
              title: 'A facility',
              subtitle: 'For a range of dates, with shifts',
              onPress: () => navigation.navigate('AssignmentForm', { memberId: member.id }),
            },
          ]}
          onClose={assignSheet.close}
        />
      )}
      {packetSheet.isOpen && <PacketSourceSheet member={member} onSelect={build.run} onClose={packetSheet.close} />}
    </Footer>
  );
}

function PacketSourceSheet({
  member,
  onSelect,
  onClose,
}: {
  member: Member;
  onSelect: (source: PacketSourceInput) => void;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const query = useRequirementSources();
  const sources = query.data ?? [];

  function openConversation(): void {
    onClose();
    navigation.navigate('Conversation', { memberId: member.id });
  }

  if (!member.allowsPackets) {
    return (
      <Sheet title="Their permission comes first" onClose={onClose}>
        <Text color="secondaryText">{`Ask ${member.name} to open More, then Organizations, and turn on ${member.shareConsent ? '' : 'sharing and '}“May send packets on my behalf”.`}</Text>
        <Button label="Send a message" icon="chatbubble" onPress={openConversation} />
      </Sheet>
    );
  }
  const title = 'Build a packet for';
  if (sources.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        {query.data ? <NoRequirementSets onLeave={onClose} /> : <PendingContent query={query} />}
      </Sheet>
    );
  }
  return (
    <OptionSheet
      title={title}
      options={sources}
      onSelect={(id) => onSelect({ ...sources.find(({ value }) => value === id)?.source })}
      onClose={onClose}
    />
  );
}
