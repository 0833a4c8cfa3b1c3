import { Route } from '../../routes';
import { formatMoney } from '../../utils';
import { ReturnRecordView } from './components/ReturnRecordView';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { ReturnDetailScreen } from './screens/ReturnDetailScreen';
import { ReturnFormScreen } from './screens/ReturnFormScreen';
import { ReturnListScreen } from './screens/ReturnListScreen';

export const locales = { en, zh };

export const screens = {
  [Route.ReturnList]: ReturnListScreen,
  [Route.ReturnDetail]: ReturnDetailScreen,
  [Route.ReturnForm]: ReturnFormScreen,
};

export const processTypes = {
  return: {
    RecordView: ReturnRecordView,
    describeProcess: ({ summary, amount }, t) => ({
      detail: t('productTimesQty', summary),
      amount: formatMoney(amount),
    }),
    getReopenTarget: ({ id }) => ({ route: Route.ReturnForm, params: { sourceProcessId: id } }),
  },
};
