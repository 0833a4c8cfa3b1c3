import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { MessagesScreen } from './screens/MessagesScreen';

export { PushBanner } from './components/PushBanner';

export const locales = { en, zh };

export const screens = { [Route.Messages]: MessagesScreen };
