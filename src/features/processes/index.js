import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { ProcessCentreScreen } from './screens/ProcessCentreScreen';
import { ProcessDetailScreen } from './screens/ProcessDetailScreen';

export const locales = { en, zh };

export const screens = {
  [Route.ProcessCentre]: ProcessCentreScreen,
  [Route.ProcessDetail]: ProcessDetailScreen,
};
