import { useTranslation } from 'react-i18next';
import { Callout } from '../../../design-system';
import { isPositiveMoney } from '../../../utils';

export function OverLimitCallout({ credit, reviewer }) {
  const { t } = useTranslation('orders');
  const availability = isPositiveMoney(credit.available)
    ? t('youHaveAvailable', { amount: credit.available })
    : t('noCreditLeft');
  const review = reviewer ? t('reviewerConfirms', { name: reviewer.name }) : t('errors.noReviewer');
  return (
    <Callout
      tone="warning"
      title={t('overYourLimit', { amount: credit.excess })}
      message={t('twoSentences', { first: availability, second: review })}
    />
  );
}
