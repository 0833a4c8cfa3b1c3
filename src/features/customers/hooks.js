import { useTranslation } from 'react-i18next';
import { usePagedQuery, useScreenQuery, useWrite } from '../../api';
import { CUSTOMER_SOURCE } from '../../components/CustomerPicker';
import { useCurrentUser } from '../../hooks';
import {
  deleteCustomer,
  deleteRegistration,
  getCustomer,
  getRegistration,
  listRegistrations,
  reassignCustomer,
  saveCustomer,
  saveRegistration,
} from './api';

export const REGISTRATION_SOURCE = { queryKey: ['registrations'], fetchPage: listRegistrations };

export const useIsDealerUser = () => useCurrentUser().side === 'dealer';

export const useCustomerList = (params) => usePagedQuery({ ...CUSTOMER_SOURCE, params });

export const useCustomerQuery = (id) =>
  useScreenQuery({
    queryKey: ['customers', id],
    queryFn: () => getCustomer(id),
    enabled: Boolean(id),
  });

export const useRegistrationList = (params) => usePagedQuery({ ...REGISTRATION_SOURCE, params });

export const useRegistrationQuery = (id) =>
  useScreenQuery({
    queryKey: ['registrations', id],
    queryFn: () => getRegistration(id),
    enabled: Boolean(id),
  });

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
  return useWrite(saveCustomer, { successMessage, ...options });
}

export function useSaveRegistration(options) {
  const { t } = useTranslation('customers');
  const successMessage = (_, { isDraft }) => t(isDraft ? 'draftSaved' : 'sentForReview');
  return useWrite(saveRegistration, { successMessage, ...options });
}

export const useDeleteCustomer = (options) => useWrite(deleteCustomer, options);
export const useReassignCustomer = (options) => useWrite(reassignCustomer, options);
export const useDeleteRegistration = (options) => useWrite(deleteRegistration, options);
