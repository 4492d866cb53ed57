import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { Introduction } from '@/components/layout/Introduction';
import { HeaderButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/contexts/UserContext';
import { useSignOut } from '@/features/auth/hooks/useSignOut';

import { ProfileFields } from '../components/ProfileFields';
import { useUpdateProfile } from '../hooks/useProfile';
import { profileSchema, toProfileValues } from '../profileForm';

export function ProfileSetupScreen(): ReactNode {
  const form = useZodForm(profileSchema, toProfileValues(useCurrentUser()));
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  return (
    <FormScreen
      isStep
      title="Your profile"
      form={form}
      submitLabel="Open my wallet"
      headerActions={<HeaderButton icon="log-out-outline" label="Sign out" onPress={signOut.run} />}
      onSubmit={(values) => updateProfile({ ...values, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone })}
    >
      <Introduction title="Tell us about you" message="This appears on the cover of the packets you send." />
      <ProfileFields form={form} />
    </FormScreen>
  );
}
