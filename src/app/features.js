import * as applications from '../features/applications';
import * as auth from '../features/auth';
import * as catalog from '../features/catalog';
import * as contracts from '../features/contracts';
import * as customers from '../features/customers';
import * as dealerProducts from '../features/dealer-products';
import * as dealers from '../features/dealers';
import * as finance from '../features/finance';
import * as me from '../features/me';
import * as messages from '../features/messages';
import * as orders from '../features/orders';
import * as organisation from '../features/organisation';
import * as prices from '../features/prices';
import * as processes from '../features/processes';
import * as returns from '../features/returns';
import * as shipments from '../features/shipments';
import * as workbench from '../features/workbench';

/** Every feature, by its directory's name, which is also its i18n namespace. */
export const features = {
  applications,
  auth,
  catalog,
  contracts,
  customers,
  'dealer-products': dealerProducts,
  dealers,
  finance,
  me,
  messages,
  orders,
  organisation,
  prices,
  processes,
  returns,
  shipments,
  workbench,
};
