import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { countDaysUntil } from '../../../utils';

export function WaitingReviewsCard({ count, oldestAt }) {
  const { t } = useTranslation('workbench');
  const linkTo = useRouteLink();
  if (!count) {
    return null;
  }
  return (
    <Card isDivided>
      <ListRow
        icon="clipboard-clock-outline"
        tone="warning"
        title={t('waitingReviews', { count })}
        subtitle={oldestAt && t('oldestReview', { count: -countDaysUntil(oldestAt) })}
        onPress={linkTo(Route.ProcessCentre, { tab: 'pending' })}
      />
    </Card>
  );
}
