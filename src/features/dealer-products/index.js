import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { AuthorisationFormScreen } from './screens/AuthorisationFormScreen';
import { DealerProductDetailScreen } from './screens/DealerProductDetailScreen';
import { ExpiringListScreen } from './screens/ExpiringListScreen';

export { DealerProductList } from './components/DealerProductList';
export { useAuthorisationList } from './hooks';

export const locales = { en, zh };

export const screens = {
  [Route.AuthorisationForm]: AuthorisationFormScreen,
  [Route.DealerProductDetail]: DealerProductDetailScreen,
  [Route.ExpiringList]: ExpiringListScreen,
};
