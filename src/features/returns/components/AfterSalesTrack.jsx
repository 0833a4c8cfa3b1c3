import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../../design-system';
import { formatDateTime, formatMoney, joinParts } from '../../../utils';

const ENDED_STYLE = { icon: 'undo-variant', tone: 'neutral' };
const STYLES_BY_STEP = {
  rejected: { state: 'failed' },
  withdrawn: ENDED_STYLE,
  cancelled: ENDED_STYLE,
};
const REMAINING_STEPS_BY_STATE = {
  pending: ['review', 'goods', 'credit'],
  approved: ['goods', 'credit'],
};
const STYLES_BY_CURRENT_STEP = { review: { tone: 'warning' }, goods: { icon: 'truck-outline' } };

function describePastStep({ step, time, userName, text }, record, t) {
  const isShort = step === 'received' && record.receivedQty < record.qty;
  return {
    title: isShort
      ? t('partlyReceived', { received: record.receivedQty, qty: record.qty })
      : t(`steps.${step}`),
    subtitle: joinParts(userName, formatDateTime(time)),
    note: text,
    amount: step === 'credited' ? formatMoney(record.amount) : undefined,
    ...STYLES_BY_STEP[step],
  };
}

function describeRemainingStep(step, isCurrent, record, t) {
  const hint = step === 'review' ? record.reviewerName : t(`remainingSteps.${step}Hint`);
  return isCurrent
    ? {
        state: 'current',
        ...STYLES_BY_CURRENT_STEP[step],
        title: t(`currentSteps.${step}`),
        subtitle: hint,
      }
    : { state: 'upcoming', title: t(`remainingSteps.${step}`), subtitle: hint };
}

/** The steps so far, then those still to come. */
export function AfterSalesTrack({ record }) {
  const { t } = useTranslation('returns');
  const pastSteps = record.track.map((step) => describePastStep(step, record, t));
  const remainingSteps = (REMAINING_STEPS_BY_STATE[record.state] ?? []).map((step, index) =>
    describeRemainingStep(step, index === 0, record, t),
  );
  return (
    <Card>
      <Timeline steps={[...pastSteps, ...remainingSteps]} />
    </Card>
  );
}
