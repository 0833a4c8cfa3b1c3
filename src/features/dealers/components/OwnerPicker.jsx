import { useTranslation } from 'react-i18next';
import { RecordFilterChip } from '../../../components/RecordFilterChip';
import { RecordField } from '../../../design-system';
import { OWNER_SOURCE } from '../hooks';

const ASSIGNABLE_OWNER_SOURCE = { ...OWNER_SOURCE, params: { isAssignable: true } };

const describeOwner = (owner, t) => ({
  title: owner.name,
  subtitle: t('dealerCount', { count: owner.dealerCount ?? 0 }),
});

export function OwnerFilterChip(props) {
  const { t } = useTranslation('dealers');
  return (
    <RecordFilterChip
      label={t('fields.owner')}
      source={OWNER_SOURCE}
      describeRecord={(owner) => describeOwner(owner, t)}
      {...props}
    />
  );
}

/** `currentOwnerId` is listed, but cannot be chosen. */
export function OwnerField({ currentOwnerId, ...props }) {
  const { t } = useTranslation('dealers');
  return (
    <RecordField
      name="ownerId"
      label={t('fields.owner')}
      source={ASSIGNABLE_OWNER_SOURCE}
      describeRecord={(owner) => ({
        ...describeOwner(owner, t),
        isDisabled: owner.id === currentOwnerId,
      })}
      {...props}
    />
  );
}
