import { useTranslation } from 'react-i18next';
import { ReviewCallout } from '../../../components/ReviewCallout';
import { Callout } from '../../../design-system';
import { getCustomerStatus } from './StateBadges';

const NEXT_ACTIONS_BY_STATUS = {
  draft: 'register',
  applied: 'register',
  notRegistered: 'registerProduct',
};

/** The customer's own review while it matters, or else what the user can do next. */
export function CustomerGuidance({ customer }) {
  const { t } = useTranslation('customers');
  const status = getCustomerStatus(customer);
  const review = customer.reviews.find(({ id }) => id === customer.processId);

  if (['pending', 'rejected'].includes(review?.state)) {
    return (
      <ReviewCallout
        processId={review.id}
        state={review.state}
        reviewerName={review.currentReviewerName}
        comment={review.rejectionComment}
      />
    );
  }
  return customer.allowedActions.includes(NEXT_ACTIONS_BY_STATUS[status]) ? (
    <Callout tone="primary" message={t(`guidance.${status}`)} />
  ) : null;
}
