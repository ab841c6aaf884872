import { ResetPasswordScreen } from '../../screens/account/ResetPasswordScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';

export const SIGNED_OUT_ROUTES = {
  SignIn: SignInScreen,
  ResetPassword: ResetPasswordScreen,
};

export const ACCOUNT_ROUTES = {
  Settings: SettingsScreen,
};
