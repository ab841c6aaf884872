import { NewPasswordScreen } from '../../screens/account/password-reset/NewPasswordScreen';
import { ResetCodeScreen } from '../../screens/account/password-reset/ResetCodeScreen';
import { ResetPasswordScreen } from '../../screens/account/password-reset/ResetPasswordScreen';
import { SettingsScreen } from '../../screens/account/settings/SettingsScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';

// A signed-in driver whose token is refused can reset the password without ending the recording.
const PASSWORD_RESET_ROUTES = {
  ResetPassword: ResetPasswordScreen,
  ResetCode: ResetCodeScreen,
  NewPassword: NewPasswordScreen,
};

export const SIGNED_OUT_ROUTES = { SignIn: SignInScreen, ...PASSWORD_RESET_ROUTES };

export const ACCOUNT_ROUTES = { Settings: SettingsScreen, ...PASSWORD_RESET_ROUTES };
