import { useTranslation } from 'react-i18next';
import { http } from '../api';
import { RecordField } from '../design-system';
import { useIsDealerUser } from '../hooks';
import { joinParts } from '../utils';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** The customers in the user's scope, as usePagedQuery's `{queryKey, fetchPage}`. */
export const CUSTOMER_SOURCE = {
  queryKey: ['customers'],
  /** @returns {Promise<Schemas['Page_CustomerRowOutput_']>} */
  fetchPage: (params) => http.get('/customers', params),
};

/**
 * A customer's id, bound to `customerId` unless `name` is given. `params` filter the list, and other
 * props go to RecordField.
 */
export function CustomerField({ params, ...props }) {
  const { t } = useTranslation();
  const isStaff = !useIsDealerUser();
  return (
    <RecordField
      name="customerId"
      label={t('customerPicker.label')}
      source={{ ...CUSTOMER_SOURCE, params }}
      searchPlaceholder={t('customerPicker.searchHint')}
      empty={{ icon: 'domain' }}
      describeRecord={(customer) => ({
        title: customer.name,
        subtitle: joinParts(
          customer.region,
          isStaff ? (customer.dealerName ?? customer.ownerName) : customer.industry,
        ),
      })}
      {...props}
    />
  );
}
