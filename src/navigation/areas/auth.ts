import { AcceptInvitationScreen } from '../../screens/auth/AcceptInvitationScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { VerifyEmailScreen } from '../../screens/auth/VerifyEmailScreen';
import type { NavigationArea } from '../area.types';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  VerifyEmail: { email: string; signupId: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  AcceptInvitation: undefined;
};

export const authArea: NavigationArea<AuthParamList> = {
  screens: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    VerifyEmail: VerifyEmailScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
    AcceptInvitation: AcceptInvitationScreen,
  },
};
