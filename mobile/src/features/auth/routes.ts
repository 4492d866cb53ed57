import type { Session } from '@/api/schema.gen';
import type { ScreenMap } from '@/config/routes';

import type { CodeRequest } from './hooks/useAuthentication';
import { CodeEntryScreen } from './screens/CodeEntryScreen';
import { CodeRequestScreen } from './screens/CodeRequestScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { SecondStepScreen } from './screens/SecondStepScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

declare global {
  interface RouteParams {
    Welcome: undefined;
    SignUp: undefined;
    SignIn: undefined;
    CodeRequest: { purpose: 'signIn' | 'passwordReset'; email: string };
    CodeEntry: { request: CodeRequest; challengeId: string };
    SecondStep: { twoStepToken: string; isPasswordReset: boolean };
    NewPassword: { session: Session };
  }
}

export const signedOutScreens: ScreenMap = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
  CodeRequest: CodeRequestScreen,
  CodeEntry: CodeEntryScreen,
  SecondStep: SecondStepScreen,
  NewPassword: NewPasswordScreen,
};
