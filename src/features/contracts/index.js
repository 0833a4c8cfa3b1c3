import { Route } from '../../routes';
import { formatMoney, joinParts } from '../../utils';
import { ContractRecordView } from './components/ContractRecordView';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { ContractDetailScreen } from './screens/ContractDetailScreen';
import { ContractFormScreen } from './screens/ContractFormScreen';
import { ContractListScreen } from './screens/ContractListScreen';

export const locales = { en, zh };

export const screens = {
  [Route.ContractList]: ContractListScreen,
  [Route.ContractDetail]: ContractDetailScreen,
  [Route.ContractForm]: ContractFormScreen,
};

export const processTypes = {
  contract: {
    RecordView: ContractRecordView,
    describeProcess: ({ subject, summary, amount }, t) => ({
      detail: joinParts(subject, t('orderCount', { count: summary.orderCount })),
      amount: formatMoney(amount),
    }),
    getReopenTarget: ({ id, isRecordInScope }) =>
      isRecordInScope && { route: Route.ContractForm, params: { sourceProcessId: id } },
  },
};
