import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../../design-system';
import { formatDateTime, formatRelativeTime, joinParts } from '../../../utils';

const MOVED_STYLE = { icon: 'arrow-right', tone: 'info' };
const STYLES_BY_ACTION = {
  reject: { state: 'failed' },
  withdraw: { icon: 'undo-variant', tone: 'neutral' },
  transfer: MOVED_STYLE,
  reassign: MOVED_STYLE,
};

function getWaitingTitle(process, t) {
  if (process.allowedActions.includes('approve')) {
    return t('waitingForYou');
  }
  const name = process.currentReviewerName;
  return name ? t('waitingFor', { name }) : t('processStates.pending');
}

export function ProcessHistory({ process }) {
  const { t } = useTranslation('processes');
  const steps = process.history.map(({ action, userName, comment, params, time }) => ({
    title: t(`history.${action}`, {
      name: userName ?? process.subject,
      reviewerName: params.reviewerName,
    }),
    subtitle: joinParts(
      formatDateTime(time),
      params.excess && t('acceptedExcess', { amount: params.excess }),
    ),
    note: comment,
    ...STYLES_BY_ACTION[action],
  }));

  if (process.state === 'pending') {
    steps.push({
      title: getWaitingTitle(process, t),
      subtitle: t('arrived', { time: formatRelativeTime(process.history.at(-1).time) }),
      state: 'current',
      tone: 'warning',
    });
  }
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
