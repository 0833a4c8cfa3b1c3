import { useTranslation } from 'react-i18next';
import { STYLES_BY_PROCESS_TYPE } from '../../../components/processTypes';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import { RecordCard } from '../../../design-system';
import { useIsDealerUser } from '../../../hooks';
import { countDaysUntil, formatRelativeTime, joinParts } from '../../../utils';
import { useProcessType } from '../useProcessType';

const OVERDUE_DAY_COUNT = 2;

/** In the reviewer's queue every process is pending, so the waiting time replaces the state. */
export function ProcessCard({ process, isInQueue, onPress }) {
  const { t } = useTranslation();
  const { describeProcess, namespace } = useProcessType(process.type);
  const { t: translateFeature } = useTranslation(namespace);
  const isStaff = !useIsDealerUser();
  const time = formatRelativeTime(process.createdAt);
  const isOverdue = -countDaysUntil(process.createdAt) >= OVERDUE_DAY_COUNT;
  const stateProps = isInQueue
    ? { meta: time, metaTone: isOverdue ? 'warning' : 'secondary' }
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
      {...STYLES_BY_PROCESS_TYPE[process.type]}
      {...stateProps}
      {...describeProcess(process, translateFeature)}
    />
  );
}
