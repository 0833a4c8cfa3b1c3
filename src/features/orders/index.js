import { Route } from '../../routes';
import { formatMoney } from '../../utils';
import { OrderChangeRecordView, OverLimitRecordView } from './components/RecordViews';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { OrderChangeFormScreen } from './screens/OrderChangeFormScreen';
import { OrderDetailScreen } from './screens/OrderDetailScreen';
import { OrderFormScreen } from './screens/OrderFormScreen';
import { OrderListScreen } from './screens/OrderListScreen';

export { OrderList } from './components/OrderList';

export const locales = { en, zh };

export const screens = {
  [Route.OrderList]: OrderListScreen,
  [Route.OrderDetail]: OrderDetailScreen,
  [Route.OrderForm]: OrderFormScreen,
  [Route.OrderChangeForm]: OrderChangeFormScreen,
};

export const processTypes = {
  overLimit: {
    RecordView: OverLimitRecordView,
    describeProcess: ({ summary, amount }, t) => ({
      detail: t('overTheLimit', { amount: summary.excess }),
      amount: formatMoney(amount),
    }),
    getReopenTarget: ({ record }) =>
      record.status === 'draft' && { route: Route.OrderForm, params: { id: record.orderId } },
  },
  orderChange: {
    RecordView: OrderChangeRecordView,
    describeProcess: ({ summary, amount }, t) => ({
      detail: t('changedLineCount', { count: summary.changedLineCount }),
      amount: formatMoney(amount, { isSigned: true }),
    }),
    getReopenTarget: ({ id, record }) =>
      record.status === 'confirmed' && {
        route: Route.OrderChangeForm,
        params: { orderId: record.orderId, sourceProcessId: id },
      },
  },
};
