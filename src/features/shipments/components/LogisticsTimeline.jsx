import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../../design-system';
import { formatDateTime, joinParts } from '../../../utils';

const STYLES_BY_KIND = {
  shipped: { icon: 'warehouse', tone: 'neutral' },
  update: { icon: 'map-marker-outline', tone: 'neutral' },
  delivered: { state: 'done' },
  voided: { state: 'failed' },
};
const CURRENT_STYLE = { state: 'current', icon: 'truck-outline' };

function describeEvent({ kind, time, place, text, userName }, t) {
  return kind === 'update'
    ? { title: text, subtitle: joinParts(place, formatDateTime(time)) }
    : {
        title: t(`events.${kind}`),
        subtitle: joinParts(userName, formatDateTime(time)),
        note: text,
      };
}

/** The newest event comes first, as on a carrier's tracking page. */
export function LogisticsTimeline({ shipment }) {
  const { t } = useTranslation('shipments');
  const isInTransit = shipment.status === 'inTransit';
  const steps = [...shipment.events].reverse().map((event, index) => ({
    ...describeEvent(event, t),
    ...(isInTransit && index === 0 ? CURRENT_STYLE : STYLES_BY_KIND[event.kind]),
  }));
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
