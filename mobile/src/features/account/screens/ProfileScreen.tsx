import type { ReactNode } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { useCurrentUser } from '@/contexts/UserContext';

import { ProfileFields } from '../components/ProfileFields';
import { useUpdateProfile } from '../hooks/useProfile';
import { getProfileSchema, type ProfileValues, toProfileValues, toUserPatch } from '../profileForm';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const user = useCurrentUser();
  const form = useZodForm(getProfileSchema(user), toProfileValues(user));
  const updateProfile = useUpdateProfile();
  const showToast = useToast();

  async function saveProfile(values: ProfileValues): Promise<void> {
    await updateProfile(toUserPatch(values));
    showToast('Profile saved');
    navigation.goBack();
  }

  return (
    <FormScreen title="Your profile" form={form} submitLabel="Save" onSubmit={saveProfile}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
