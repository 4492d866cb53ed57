import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { Introduction } from '@/components/layout/Introduction';
import { HeaderButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/contexts/UserContext';
import { useSignOut } from '@/features/auth/hooks/useSignOut';

import { ProfileFields } from '../components/ProfileFields';
import { useUpdateProfile } from '../hooks/useProfile';
import { getProfileSchema, toProfileValues, toUserPatch } from '../profileForm';

export function ProfileSetupScreen(): ReactNode {
  const user = useCurrentUser();
  const form = useZodForm(getProfileSchema(user), toProfileValues(user));
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return (
    <FormScreen
      isStep
      title="Your profile"
      form={form}
      submitLabel="Open my wallet"
      headerActions={<HeaderButton icon="log-out-outline" label="Sign out" onPress={signOut.run} />}
      onSubmit={(values) => updateProfile({ ...toUserPatch(values), timeZone })}
    >
      <Introduction title="Tell us about you" message="This goes on the cover of your packets." />
      <ProfileFields form={form} />
    </FormScreen>
  );
}
