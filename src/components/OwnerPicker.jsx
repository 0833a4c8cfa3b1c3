import { useTranslation } from 'react-i18next';
import { http } from '../api';
import { RecordField } from '../design-system';
import { RecordFilterChip } from './RecordFilterChip';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** The people who own dealers, as usePagedQuery's `{queryKey, fetchPage}`. */
const OWNER_SOURCE = {
  queryKey: ['dealers', 'owners'],
  /** @returns {Promise<Schemas['Page_OwnerOutput_']>} */
  fetchPage: (params) => http.get('/dealers/owners', params),
};

const describeOwner = (owner, t) => ({
  title: owner.name,
  subtitle: t('ownerPicker.dealerCount', { count: owner.dealerCount ?? 0 }),
});

/**
 * Someone who can take dealers and customers over, bound to `ownerId`. `currentOwnerId` is listed,
 * but cannot be chosen. Other props go to RecordField.
 */
export function OwnerField({ currentOwnerId, ...props }) {
  const { t } = useTranslation();
  return (
    <RecordField
      name="ownerId"
      label={t('ownerPicker.label')}
      source={{ ...OWNER_SOURCE, params: { isAssignable: true } }}
      describeRecord={(owner) => ({
        ...describeOwner(owner, t),
        isDisabled: owner.id === currentOwnerId,
      })}
      isPreselectable={(owner) => owner.id !== currentOwnerId}
      {...props}
    />
  );
}

/** A RecordFilterChip for the current owners: `{value, onChange}`. */
export function OwnerFilterChip(props) {
  const { t } = useTranslation();
  return (
    <RecordFilterChip
      label={t('ownerPicker.label')}
      source={OWNER_SOURCE}
      describeRecord={(owner) => describeOwner(owner, t)}
      {...props}
    />
  );
}
