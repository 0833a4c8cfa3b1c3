import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { SignInScreen } from './screens/SignInScreen';

export { useProfileSync, useSignOut, useUpdateProfile } from './hooks';

export const locales = { en, zh };

export const screens = { [Route.ChangePassword]: ChangePasswordScreen };

export const signedOutScreens = { [Route.SignIn]: SignInScreen };
