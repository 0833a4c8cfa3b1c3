import { Route } from '../../routes';
import { joinParts } from '../../utils';
import { CustomerReviewView, RegistrationReviewView } from './components/ReviewViews';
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

const customerReview = {
  RecordView: CustomerReviewView,
  summarise: ({ subject, summary }) => ({ detail: joinParts(subject, summary.region) }),
  getReopenTarget: ({ type, record }) =>
    record.customerId && {
      route: Route.CustomerForm,
      params: { id: record.customerId, processType: type },
    },
};

const registrationReview = {
  RecordView: RegistrationReviewView,
  summarise: ({ subject, summary }, t) => ({
    detail: joinParts(subject, summary.productName, t('perYear', summary)),
  }),
  getReopenTarget: ({ record }) =>
    record.registrationId && {
      route: Route.RegistrationForm,
      params: { id: record.registrationId, kind: record.registration.kind, isReopened: true },
    },
};

export const processTypes = {
  customerApp: customerReview,
  customerReg: customerReview,
  productReg: registrationReview,
  secondaryReg: registrationReview,
};
