import { readBody } from '@/api/client';
import type { AccountType, Session, TwoStepChallenge } from '@/api/schema.gen';
import { useApi, useServices, useSession } from '@/contexts/RuntimeContext';

export type CodeRequest =
  | { purpose: 'signIn' | 'passwordReset'; email: string }
  | { purpose: 'signUp'; email: string; accountType: AccountType; password?: string };

/** A challenge for a user with two-step sign-in, and a session for any other. */
type FirstStepResult = Session | TwoStepChallenge;

interface Authentication {
  /** Resolves to the id of the challenge that the code answers. */
  requestCode: (request: CodeRequest) => Promise<string>;
  verifyCode: (challengeId: string, code: string) => Promise<FirstStepResult>;
  verifyPassword: (credentials: { email: string; password: string }) => Promise<FirstStepResult>;
  verifySecondStep: (twoStepToken: string, code: string) => Promise<Session>;
  startSession: (session: Session) => Promise<void>;
  /** `codeSession` began with an emailed code. The user is signed in only once the password is replaced. */
  resetPassword: (codeSession: Session, newPassword: string) => Promise<void>;
}

export function useAuthentication(): Authentication {
  const api = useApi();
  const { deviceName } = useServices();
  const startSession = useSession((state) => state.setSession);
  return {
    startSession,
    async requestCode(request) {
      const { email } = request;
      const reply =
        request.purpose === 'signUp'
          ? api.POST('/auth/signup', { body: { email, accountType: request.accountType, password: request.password } })
          : api.POST('/auth/code/request', { body: { email } });
      return (await readBody(reply)).challengeId;
    },
    verifyCode: (challengeId, code) =>
      readBody(api.POST('/auth/code/verify', { body: { challengeId, code, deviceName } })),
    verifyPassword: (credentials) => readBody(api.POST('/auth/login', { body: { ...credentials, deviceName } })),
    verifySecondStep: (twoStepToken, code) =>
      readBody(api.POST('/auth/two-step/verify', { body: { twoStepToken, code } })),
    async resetPassword({ accessToken }, newPassword) {
      const headers = { Authorization: `Bearer ${accessToken}` };
      await startSession(await readBody(api.PUT('/me/password', { headers, body: { newPassword } })));
    },
  };
}
