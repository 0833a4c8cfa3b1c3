import { Route } from '../../routes';
import { joinParts } from '../../utils';
import { CustomerRecordView, RegistrationRecordView } from './components/RecordViews';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { CustomerDetailScreen } from './screens/CustomerDetailScreen';
import { CustomerFormScreen } from './screens/CustomerFormScreen';
import { CustomerListScreen } from './screens/CustomerListScreen';
import { RegistrationFormScreen } from './screens/RegistrationFormScreen';
import { RegistrationListScreen } from './screens/RegistrationListScreen';

export const locales = { en, zh };

export const screens = {
  [Route.CustomerList]: CustomerListScreen,
  [Route.CustomerDetail]: CustomerDetailScreen,
  [Route.CustomerForm]: CustomerFormScreen,
  [Route.RegistrationList]: RegistrationListScreen,
  [Route.RegistrationForm]: RegistrationFormScreen,
};

const customerProcessType = {
  RecordView: CustomerRecordView,
  describeProcess: ({ subject, summary }) => ({ detail: joinParts(subject, summary.region) }),
  getReopenTarget: ({ type, record }) =>
    record.customerId && {
      route: Route.CustomerForm,
      params: { id: record.customerId, processType: type },
    },
};

const registrationProcessType = {
  RecordView: RegistrationRecordView,
  describeProcess: ({ subject, summary }, t) => ({
    detail: joinParts(subject, summary.productName, t('perYear', summary)),
  }),
  getReopenTarget: ({ record }) =>
    record.registrationId && {
      route: Route.RegistrationForm,
      params: { id: record.registrationId, kind: record.registration.kind, isReopened: true },
    },
};

export const processTypes = {
  customerApp: customerProcessType,
  customerReg: customerProcessType,
  productReg: registrationProcessType,
  secondaryReg: registrationProcessType,
};
