import { useTranslation } from 'react-i18next';
import { Badge, PagedList, RecordCard } from '../../../design-system';
import { joinParts } from '../../../utils';
import { useAuthorisationList } from '../../dealer-products';

const TONES_BY_STATUS = { valid: 'success', expiring: 'warning', expired: 'neutral' };

export function AuthorisationsTab({ dealerId }) {
  const { t } = useTranslation('dealers');
  return (
    <PagedList
      query={useAuthorisationList({ dealerId })}
      empty={{ icon: 'shield-check-outline', message: t('myInfo.noAuthorisationHint') }}
      renderItem={({ productLineName, region, validTo, status }) => (
        <RecordCard
          icon="shield-check-outline"
          tone={status === 'expired' ? 'neutral' : 'primary'}
          title={productLineName}
          subtitle={joinParts(region, t('validTo', { date: validTo }))}
          badge={<Badge label={t(`myInfo.statuses.${status}`)} tone={TONES_BY_STATUS[status]} />}
        />
      )}
    />
  );
}
