import { useTranslation } from 'react-i18next';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import { KeyValue } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { ReturnSummary } from './ReturnSummary';

export function ReturnRecordView({ process, record }) {
  const { t } = useTranslation('returns');
  const linkTo = useRouteLink();
  const openTrack = process.isRecordInScope && linkTo(Route.ReturnDetail, { id: record.id });
  return (
    <ReturnSummary
      record={record}
      badge={<ProcessStateBadge state={process.state} />}
      isInScope={process.isRecordInScope}
    >
      {openTrack && process.state === 'approved' ? (
        <KeyValue label={t('track')} value={record.no} onPress={openTrack} />
      ) : null}
    </ReturnSummary>
  );
}
