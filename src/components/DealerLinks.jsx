import { useTranslation } from 'react-i18next';
import { KeyValue, Link } from '../design-system';
import { useIsDealerUser, useRouteLink } from '../hooks';
import { Route } from '../routes';

// Both lead to the dealer of a `record` with `{dealerId, dealerName}`. A dealer's user sees neither.

export function DealerLink({ record, isInScope }) {
  const linkTo = useRouteLink({ isInScope });
  return useIsDealerUser() ? null : (
    <Link label={record.dealerName} onPress={linkTo(Route.DealerDetail, { id: record.dealerId })} />
  );
}

export function DealerKeyValue({ record, isInScope }) {
  const { t } = useTranslation();
  const linkTo = useRouteLink({ isInScope });
  return useIsDealerUser() ? null : (
    <KeyValue
      label={t('dealer')}
      value={record.dealerName}
      onPress={linkTo(Route.DealerDetail, { id: record.dealerId })}
    />
  );
}
