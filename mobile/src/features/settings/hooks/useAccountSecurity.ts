import { useMutation } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { IdentityProof } from '@/api/schema.gen';
import { useApi, useSession } from '@/contexts/RuntimeContext';
import { useUserMutation } from '@/features/account/hooks/useProfile';
import { useEndSession } from '@/sync/useEndSession';

interface PasswordChange {
  newPassword: string;
  proof: IdentityProof;
}

interface AccountSecurity {
  /** Resolves to the id of the challenge that the code answers, as requestEmailChange does. */
  requestIdentityCode: () => Promise<string>;
  requestEmailChange: (newEmail: string, proof: IdentityProof) => Promise<string>;
  confirmEmailChange: (answer: { challengeId: string; code: string }) => Promise<void>;
  changePassword: (change: PasswordChange) => Promise<void>;
  deleteAccount: (proof: IdentityProof) => Promise<void>;
}

export function useAccountSecurity(): AccountSecurity {
  const api = useApi();
  const setSession = useSession((state) => state.setSession);
  const endSession = useEndSession();
  return {
    requestIdentityCode: async () => (await readBody(api.POST('/me/identity-code'))).challengeId,
    requestEmailChange: async (newEmail, proof) =>
      (await readBody(api.POST('/me/email/request', { body: { newEmail, proof } }))).challengeId,
    confirmEmailChange: useUserMutation((body) => readBody(api.POST('/me/email/verify', { body }))),
    changePassword: useMutation({
      async mutationFn({ newPassword, proof: { password, ...codeAnswer } }: PasswordChange) {
        const body = { newPassword, currentPassword: password, ...codeAnswer };
        await setSession(await readBody(api.PUT('/me/password', { body })));
      },
    }).mutateAsync,
    async deleteAccount(proof) {
      await api.DELETE('/me', { body: proof });
      await endSession();
    },
  };
}
