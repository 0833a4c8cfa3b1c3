import { Route } from '../../routes';
import { joinParts } from '../../utils';
import { ApplicantCard } from './components/ApplicantCard';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { AccountApplicationScreen } from './screens/AccountApplicationScreen';
import { ApplicationDetailScreen } from './screens/ApplicationDetailScreen';
import { ApplicationFormScreen } from './screens/ApplicationFormScreen';
import { ApplicationListScreen } from './screens/ApplicationListScreen';

export { ApplicationList } from './components/ApplicationList';

export const locales = { en, zh };

export const screens = {
  [Route.ApplicationList]: ApplicationListScreen,
  [Route.ApplicationDetail]: ApplicationDetailScreen,
  [Route.ApplicationForm]: ApplicationFormScreen,
};

export const signedOutScreens = { [Route.AccountApplication]: AccountApplicationScreen };

export const processTypes = {
  userApp: {
    RecordView: ApplicantCard,
    describeProcess: ({ summary }, t) => ({
      detail: joinParts(t(`accountKinds.${summary.side}`), summary.company),
    }),
    getApprovalTarget: ({ refId }) => ({ route: Route.ApplicationDetail, params: { id: refId } }),
  },
};
