import { Route } from '../../routes';
import { formatMoney } from '../../utils';
import { TermChangeRecordView } from './components/TermChangeRecordView';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { DealerDetailScreen } from './screens/DealerDetailScreen';
import { DealerFormScreen } from './screens/DealerFormScreen';
import { DealerListScreen } from './screens/DealerListScreen';
import { MyInfoScreen } from './screens/MyInfoScreen';
import { PaymentTermsFormScreen } from './screens/PaymentTermsFormScreen';

export const locales = { en, zh };

export const screens = {
  [Route.DealerList]: DealerListScreen,
  [Route.DealerDetail]: DealerDetailScreen,
  [Route.DealerForm]: DealerFormScreen,
  [Route.PaymentTermsForm]: PaymentTermsFormScreen,
  [Route.MyInfo]: MyInfoScreen,
};

export const processTypes = {
  termChange: {
    RecordView: TermChangeRecordView,
    describeProcess: ({ summary, amount }, t) => ({
      detail: t('terms.summary', { count: summary.termDays }),
      amount: formatMoney(amount),
    }),
    getReopenTarget: (process) => ({
      route: Route.PaymentTermsForm,
      params: { dealerId: process.dealerId, sourceProcessId: process.id },
    }),
  },
};
