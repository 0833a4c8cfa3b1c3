import { useTranslation } from 'react-i18next';
import { http } from '../api';
import { RecordField } from '../design-system';
import { joinParts } from '../utils';
import { RecordFilterChip } from './RecordFilterChip';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** The dealers in the user's scope, as usePagedQuery's `{queryKey, fetchPage}`. */
export const DEALER_SOURCE = {
  queryKey: ['dealers'],
  /** @returns {Promise<Schemas['Page_DealerRowOutput_']>} */
  fetchPage: (params) => http.get('/dealers', params),
};

function usePickerProps() {
  const { t } = useTranslation();
  return {
    label: t('dealer'),
    source: DEALER_SOURCE,
    searchPlaceholder: t('dealerPicker.searchHint'),
    empty: { icon: 'storefront-outline' },
    describeRecord: (dealer) => ({
      title: dealer.name,
      subtitle: joinParts(
        dealer.region,
        dealer.contactName,
        dealer.isSuspended && t('dealerPicker.suspended'),
      ),
    }),
  };
}

/** A dealer's id, bound to `dealerId` unless `name` is given. It takes RecordField's props. */
export function DealerField(props) {
  return <RecordField name="dealerId" {...usePickerProps()} {...props} />;
}

/** A RecordFilterChip for dealers: `{value, onChange}`. */
export function DealerFilterChip(props) {
  return <RecordFilterChip {...usePickerProps()} {...props} />;
}
