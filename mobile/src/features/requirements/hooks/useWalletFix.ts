import { useNavigation } from '@react-navigation/native';

import type { RequirementStatus } from '@/api/schema.gen';
import type { ButtonProps } from '@/components/ui/Button';

/** Returns a function that gives the button for the change in the user's wallet that would satisfy an item, if any. */
export function useWalletFix(): (item: RequirementStatus) => ButtonProps | undefined {
  const navigation = useNavigation();
  return ({ gap, state, credentialId, category, title, requiredState }) => {
    if (gap === 'absent') {
      const prefill = { category, title, state: requiredState };
      return { label: 'Add', onPress: () => navigation.navigate('AddCredential', { prefill }) };
    }
    if (credentialId === undefined) return undefined;
    if (gap === 'expired' || gap === 'expires_too_soon') {
      return { label: 'Renew', onPress: () => navigation.navigate('RenewCredential', { credentialId }) };
    }
    return state === 'rejected'
      ? { label: 'Fix', onPress: () => navigation.navigate('EditCredential', { credentialId }) }
      : undefined;
  };
}
