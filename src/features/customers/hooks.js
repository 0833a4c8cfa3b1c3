import { useTranslation } from 'react-i18next';
import { usePagedQuery, useRecordQuery, useWrite } from '../../api';
import { CUSTOMER_SOURCE } from '../../components/CustomerPicker';
import { useIsDealerUser } from '../../hooks';
import * as api from './api';

const REGISTRATION_SOURCE = { queryKey: ['registrations'], fetchPage: api.listRegistrations };

export const useCustomerList = (params) => usePagedQuery({ ...CUSTOMER_SOURCE, params });

export const useCustomerQuery = (id) =>
  useRecordQuery({ queryKey: ['customers'], getRecord: api.getCustomer, id });

export const useRegistrationList = (params) => usePagedQuery({ ...REGISTRATION_SOURCE, params });

export const useRegistrationQuery = (id) =>
  useRecordQuery({ queryKey: ['registrations'], getRecord: api.getRegistration, id });

/** The picker source of what a new registration starts from: customers, or approved registrations. */
export function useRegistrationSubjectSource(kind, customerId) {
  const isSecondTier = useIsDealerUser();
  return kind === 'secondary'
    ? { ...REGISTRATION_SOURCE, params: { isSecondTier, customerId, state: 'registered' } }
    : { ...CUSTOMER_SOURCE, params: { isSecondTier } };
}

export function useSaveCustomer(options) {
  const { t } = useTranslation('customers');
  const successMessage = (_, { processType }) => t(processType ? 'sentForReview' : 'customerSaved');
  return useWrite(api.saveCustomer, { successMessage, ...options });
}

export function useSaveRegistration(options) {
  const { t } = useTranslation('customers');
  const successMessage = (_, { isDraft }) => t(isDraft ? 'draftSaved' : 'sentForReview');
  return useWrite(api.saveRegistration, { successMessage, ...options });
}

export const useDeleteCustomer = (options) => useWrite(api.deleteCustomer, options);
export const useReassignCustomer = (options) => useWrite(api.reassignCustomer, options);
export const useDeleteRegistration = (options) => useWrite(api.deleteRegistration, options);
