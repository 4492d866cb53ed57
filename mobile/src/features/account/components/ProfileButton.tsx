import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/contexts/UserContext';
import { sizes } from '@/theme/metrics';

/** The user's initials in a header. */
export function ProfileButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable aria-label="Your profile" onPress={() => navigation.navigate('Profile')}>
      <Avatar name={useCurrentUser().name} size={sizes.touchTarget} isOnHeader />
    </Touchable>
  );
}
