import type { ReactNode } from 'react';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { MagicLinkScreen } from '../../screens/auth/MagicLinkScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { ServerAddressScreen } from '../../screens/auth/ServerAddressScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { NO_HEADER, Stack } from '../Stack';

/** `email` is set when the code was requested here, and `code` when a mailed link was opened. */
interface MailedCodeParams {
  email?: string;
  code?: string;
}

export type AuthParamList = {
  SignIn: undefined;
  Register: { email: string };
  MagicLink: MailedCodeParams;
  ForgotPassword: { email: string };
  ResetPassword: MailedCodeParams;
  ServerAddress: undefined;
};

export function renderAuthScreens(): ReactNode {
  return (
    <>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={NO_HEADER}
      />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
    </>
  );
}
