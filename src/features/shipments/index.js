import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { ShipmentDetailScreen } from './screens/ShipmentDetailScreen';
import { ShipmentFormScreen } from './screens/ShipmentFormScreen';
import { ShipmentListScreen } from './screens/ShipmentListScreen';
import { ShipmentQueueScreen } from './screens/ShipmentQueueScreen';

export const locales = { en, zh };

export const screens = {
  [Route.ShipmentList]: ShipmentListScreen,
  [Route.ShipmentDetail]: ShipmentDetailScreen,
  [Route.ShipmentQueue]: ShipmentQueueScreen,
  [Route.ShipmentForm]: ShipmentFormScreen,
};
