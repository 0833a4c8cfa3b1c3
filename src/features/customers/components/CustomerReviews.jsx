import { useTranslation } from 'react-i18next';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import { Card, ListRow, Section } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDay, joinParts } from '../../../utils';

export function CustomerReviews({ reviews }) {
  const { t } = useTranslation('customers');
  const linkTo = useRouteLink();
  return reviews.length > 0 ? (
    <Section title={t('reviews')}>
      <Card isDivided>
        {reviews.map((review) => (
          <ListRow
            key={review.id}
            title={t(`processTypes.${review.type}`)}
            subtitle={joinParts(
              review.summary.productName ?? review.initiatorName,
              formatDay(review.createdAt),
            )}
            trailing={<ProcessStateBadge state={review.state} />}
            onPress={linkTo(Route.ProcessDetail, { id: review.id })}
          />
        ))}
      </Card>
    </Section>
  ) : null;
}
