import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HeaderButton } from '@/components/ui/IconButton';

/** A header button that opens a member's conversation, for either side. */
export function MessageButton({ memberId }: { memberId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="chatbubble-outline"
      label="Open conversation"
      onPress={() => navigation.navigate('Conversation', { memberId })}
    />
  );
}
