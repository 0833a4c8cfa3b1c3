import { useTranslation } from 'react-i18next';
import { PersonCard } from '../../../components/PersonCard';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import { Badge, KeyValue, Note } from '../../../design-system';
import { createCallHandler, formatDateTime } from '../../../utils';

export function ApplicantCard({ record }) {
  const { t } = useTranslation('applications');
  const badges = (
    <>
      <Badge label={t(`accountKinds.${record.side}`)} tone="info" />
      <ProcessStateBadge state={record.state} />
    </>
  );
  return (
    <PersonCard name={record.name} badges={badges}>
      <KeyValue label={t('company')} value={record.company} />
      <KeyValue
        label={t('mobile')}
        value={record.mobile}
        onPress={createCallHandler(record.mobile)}
        actionIcon="phone-outline"
      />
      <KeyValue label={t('appliedAt')} value={formatDateTime(record.createdAt)} />
      <Note text={record.note} />
    </PersonCard>
  );
}
