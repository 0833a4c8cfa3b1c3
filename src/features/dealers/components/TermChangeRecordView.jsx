import { useTranslation } from 'react-i18next';
import { DealerLink } from '../../../components/DealerLinks';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import { Card, Headline, Note, Text } from '../../../design-system';
import { formatMoney } from '../../../utils';
import { LimitOutcome } from './LimitOutcome';
import { TermComparison } from './TermComparison';

export function TermChangeRecordView({ process, record }) {
  const { t } = useTranslation('dealers');

  return (
    <>
      <Card>
        <Headline
          label={t('terms.requestedLimit')}
          value={formatMoney(record.creditLimit)}
          badge={<ProcessStateBadge state={process.state} />}
        />
        <DealerLink record={process} isInScope={process.isRecordInScope} />
        <TermComparison change={record} />
        <Note text={record.reason} />
      </Card>
      {process.state === 'pending' && (
        <Card>
          <Text variant="bodyStrong" role="heading">
            {t('terms.ifApproved')}
          </Text>
          <LimitOutcome credit={record.credit} creditLimit={record.creditLimit} preview={record} />
        </Card>
      )}
    </>
  );
}
