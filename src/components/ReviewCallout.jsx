import { useTranslation } from 'react-i18next';
import { Callout, Link } from '../design-system';
import { useRouteLink } from '../hooks';
import { Route } from '../routes';

/** Says whom a pending review waits for, or why it was rejected. Other states show nothing. */
export function ReviewCallout({ processId, state, reviewerName, comment }) {
  const { t } = useTranslation();
  const linkTo = useRouteLink();
  const content = {
    pending: {
      tone: 'warning',
      icon: 'clock-outline',
      title: t('reviewCallout.pending'),
      message: t('reviewCallout.waitingFor', { name: reviewerName }),
    },
    rejected: {
      tone: 'error',
      title: t('reviewCallout.rejected', { name: reviewerName }),
      message: comment,
    },
  }[state];

  return content ? (
    <Callout {...content}>
      <Link
        label={t('reviewCallout.open')}
        tone={content.tone}
        onPress={linkTo(Route.ProcessDetail, { id: processId })}
      />
    </Callout>
  ) : null;
}
