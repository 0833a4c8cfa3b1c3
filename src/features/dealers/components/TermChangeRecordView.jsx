import { useTranslation } from 'react-i18next';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import { Card, Headline, Link, Note, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney } from '../../../utils';
import { LimitOutcome } from './LimitOutcome';
import { TermComparison } from './TermComparison';

export function TermChangeRecordView({ process, record }) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  const openDealer = linkTo(Route.DealerDetail, { id: process.dealerId });
  return (
    <>
      <Card>
        <Headline
          label={t('terms.requestedLimit')}
          value={formatMoney(record.creditLimit)}
          badge={<ProcessStateBadge state={process.state} />}
        />
        <Link
          label={process.dealerName}
          onPress={process.isRecordInScope ? openDealer : undefined}
        />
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
