import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDateTime, joinParts } from '../../../utils';

const WITHDRAWN_STYLE = { icon: 'undo-variant', tone: 'neutral' };
const STYLES_BY_KIND = {
  drafted: { icon: 'pencil-outline', tone: 'neutral' },
  overLimitRejected: { state: 'failed' },
  changeRejected: { state: 'failed' },
  cancelled: { state: 'failed' },
  overLimitWithdrawn: WITHDRAWN_STYLE,
  changeWithdrawn: WITHDRAWN_STYLE,
  shipmentVoided: WITHDRAWN_STYLE,
};
const WAITING_STEPS_BY_STATUS = {
  overLimitPending: { key: 'review', tone: 'warning' },
  changePending: { key: 'review', tone: 'warning' },
  confirmed: { key: 'shipment', icon: 'truck-outline' },
  shipped: { key: 'delivery', icon: 'truck-outline' },
};

export function OrderTimeline({ order }) {
  const { t } = useTranslation('orders');
  const linkTo = useRouteLink();
  const steps = order.timeline.map((event) => {
    // The credit check confirms such an order, not the user who submitted it.
    const isAutomatic = event.kind === 'confirmed' && !event.processId;
    return {
      title: t(`events.${event.kind}`),
      subtitle: joinParts(
        isAutomatic ? t('withinLimit') : event.userName,
        formatDateTime(event.time),
      ),
      note: event.comment,
      onPress: event.processId ? linkTo(Route.ProcessDetail, { id: event.processId }) : undefined,
      ...STYLES_BY_KIND[event.kind],
    };
  });

  const waitingStep = WAITING_STEPS_BY_STATUS[order.status];
  if (waitingStep) {
    const key = order.isPartlyShipped ? 'remainder' : waitingStep.key;
    steps.push({ ...waitingStep, title: t(`waitingFor.${key}`), state: 'current' });
  }
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
