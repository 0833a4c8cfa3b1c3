import { useTranslation } from 'react-i18next';
import { PROCESS_TYPE_STYLES } from '../../../components/processTypes';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import { RecordCard } from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { countDaysUntil, formatRelativeTime, joinParts } from '../../../utils';
import { useProcessType } from '../useProcessType';

const LONG_WAIT_DAYS = 2;

/** In the reviewer's queue every process is pending, so the waiting time replaces the state. */
export function ProcessCard({ process, isInQueue, onPress }) {
  const { t } = useTranslation();
  const { summarise, namespace } = useProcessType(process.type);
  const { t: translateFeature } = useTranslation(namespace);
  const isStaff = useCurrentUser().side !== 'dealer';
  const time = formatRelativeTime(process.createdAt);
  const hasWaitedLong = -countDaysUntil(process.createdAt) >= LONG_WAIT_DAYS;
  const stateProps = isInQueue
    ? { meta: time, metaTone: hasWaitedLong ? 'warning' : 'secondary' }
    : { badge: <ProcessStateBadge state={process.state} /> };

  return (
    <RecordCard
      title={t(`processTypes.${process.type}`)}
      subtitle={joinParts(
        process.initiatorName ?? process.subject,
        isStaff && process.dealerName,
        !isInQueue && time,
      )}
      onPress={onPress}
      {...PROCESS_TYPE_STYLES[process.type]}
      {...stateProps}
      {...summarise(process, translateFeature)}
    />
  );
}
