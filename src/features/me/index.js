import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { MeScreen } from './screens/MeScreen';

export const locales = { en, zh };

export const screens = { [Route.Me]: MeScreen, [Route.EditProfile]: EditProfileScreen };
