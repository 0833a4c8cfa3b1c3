import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { ProductListScreen } from './screens/ProductListScreen';

export const locales = { en, zh };

export const screens = {
  [Route.ProductList]: ProductListScreen,
  [Route.ProductForm]: ProductFormScreen,
};
