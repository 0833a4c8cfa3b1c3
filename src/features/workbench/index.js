import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { WorkbenchScreen } from './screens/WorkbenchScreen';

export { useWorkbenchQuery, WORKBENCH_QUERY_KEY } from './hooks';

export const locales = { en, zh };

export const screens = { [Route.Workbench]: WorkbenchScreen };
