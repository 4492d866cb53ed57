import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PendingContent } from '@/components/feedback/LoadedContent';
import { Sheet } from '@/components/feedback/Sheet';
import { OptionSheet } from '@/components/form/OptionSheet';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { useCurrentUser } from '@/contexts/UserContext';
import { useMembers } from '@/features/organization/hooks/useMembers';
import { describeMember } from '@/features/organization/memberRules';
import { useDisclosure } from '@/hooks/useDisclosure';

/** An admin's floating button, which opens the conversation with any member. */
export function ComposeButton(): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <FloatingButton label="New message" onPress={sheet.open} />
      {sheet.isOpen && <RecipientSheet onClose={sheet.close} />}
    </>
  );
}

function RecipientSheet({ onClose }: { onClose: () => void }): ReactNode {
  const title = 'New message';
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useMembers();
  if (!query.data) {
    return (
      <Sheet isTall title={title} onClose={onClose}>
        <PendingContent query={query} />
      </Sheet>
    );
  }
  const options = query.data
    .filter(({ userId }) => userId !== user.id)
    .map((member) => ({
      value: member.id,
      label: member.name,
      description: describeMember(member),
      keywords: [member.email],
    }));
  return (
    <OptionSheet
      title={title}
      options={options}
      onSelect={(memberId) => navigation.navigate('Conversation', { memberId })}
      onClose={onClose}
    />
  );
}
