import { useTranslation } from 'react-i18next';
import { http, useScreenQuery } from '../api';
import { Callout } from '../design-system';
import { describeError } from '../utils';

/** The `{id, name}` of whoever would review a request that the user started now. */
function useReviewerQuery() {
  return useScreenQuery({
    queryKey: ['processes', 'reviewer'],
    queryFn: () => http.get('/processes/reviewer'),
  });
}

/** The last line of a form that starts a review: who will review it, or why nobody can. */
export function ReviewerNotice() {
  const { t } = useTranslation();
  const { data: reviewer, error } = useReviewerQuery();
  if (error?.code === 'noReviewer') {
    return <Callout tone="warning" message={describeError(error)} />;
  }
  return reviewer ? (
    <Callout
      tone="primary"
      icon="account-check-outline"
      message={t('form.reviewer', { name: reviewer.name })}
    />
  ) : null;
}
