import { Route } from '../../routes';
import { formatMoney, joinParts } from '../../utils';
import { PriceRecordView } from './components/PriceRecordView';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { PriceDetailScreen } from './screens/PriceDetailScreen';
import { PriceFormScreen } from './screens/PriceFormScreen';
import { PriceListScreen } from './screens/PriceListScreen';
import { describeDiscount } from './priceContent';

export { EndDateField } from './components/EndDateField';
export { PriceCard } from './components/PriceCard';
export { PriceList } from './components/PriceList';
export { PurchaseCard } from './components/PurchaseCard';
export { PurchaseSummaryCard } from './components/PurchaseSummaryCard';
export { QuotaMeter } from './components/QuotaMeter';
export { usePriceList } from './hooks';
export { getPeriodEnd, getRenewalStart } from './periods';
export { describeDiscount, describeExpiry, describeQuantity } from './priceContent';

export const locales = { en, zh };

export const screens = {
  [Route.PriceList]: PriceListScreen,
  [Route.PriceDetail]: PriceDetailScreen,
  [Route.PriceForm]: PriceFormScreen,
};

const priceProcessType = {
  RecordView: PriceRecordView,
  describeProcess: ({ subject, summary, amount }) => ({
    detail: joinParts(subject, describeDiscount(summary.discountPercent)),
    amount: formatMoney(amount),
  }),
  getReopenTarget: ({ id }) => ({ route: Route.PriceForm, params: { sourceProcessId: id } }),
};

export const processTypes = { price: priceProcessType, special: priceProcessType };
