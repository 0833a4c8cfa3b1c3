import { useTranslation } from 'react-i18next';
import { Badge, RecordCard } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney, formatMonth, formatShortDate, joinParts } from '../../../utils';
import { describeEntry, getEntryTarget, STYLES_BY_ENTRY_KIND } from '../entryContent';
import { PaymentBadge, StatementBadge, TONES_BY_STATEMENT_STATE } from './StateBadges';

function DocumentCard({ record, kind, route, extraDetail, ...cardProps }) {
  const linkTo = useRouteLink();
  const isVoided = Boolean(record.voidedAt);
  return (
    <RecordCard
      icon={STYLES_BY_ENTRY_KIND[kind].icon}
      tone={isVoided ? 'neutral' : STYLES_BY_ENTRY_KIND[kind].tone}
      title={record.no}
      detail={joinParts(formatShortDate(record.date), extraDetail)}
      amount={formatMoney(record.amount)}
      amountTone={isVoided ? 'secondary' : undefined}
      onPress={linkTo(route, { id: record.id })}
      {...cardProps}
    />
  );
}

export function InvoiceCard({ record: invoice, dealerName }) {
  const { t } = useTranslation('finance');
  const isOpen = ['unpaid', 'partlyPaid'].includes(invoice.paymentState);
  return (
    <DocumentCard
      record={invoice}
      kind="invoice"
      route={Route.InvoiceDetail}
      subtitle={dealerName}
      badge={<PaymentBadge invoice={invoice} />}
      extraDetail={isOpen && t('dueOn', { date: formatShortDate(invoice.dueDate) })}
    />
  );
}

export function ReceiptCard({ record: receipt, dealerName }) {
  const { t } = useTranslation('finance');
  return (
    <DocumentCard
      record={receipt}
      kind="receipt"
      route={Route.ReceiptDetail}
      subtitle={dealerName}
      badge={receipt.voidedAt ? <Badge label={t('paymentStates.voided')} /> : null}
      meta={receipt.voidedAt ? undefined : t(`methods.${receipt.method}`)}
    />
  );
}

export function StatementCard({ record: statement, dealerName }) {
  const { t } = useTranslation('finance');
  const linkTo = useRouteLink();
  return (
    <RecordCard
      icon="file-table-outline"
      tone={TONES_BY_STATEMENT_STATE[statement.state]}
      title={formatMonth(statement.month)}
      subtitle={dealerName}
      badge={<StatementBadge state={statement.state} />}
      detail={t('closing')}
      amount={formatMoney(statement.closing)}
      onPress={linkTo(Route.StatementDetail, { id: statement.id })}
    />
  );
}

export function EntryCard({ record: entry, dealerName }) {
  const { t } = useTranslation('finance');
  const linkTo = useRouteLink();
  const { date, detail, ...content } = describeEntry(entry, t);
  return (
    <RecordCard
      {...content}
      subtitle={joinParts(dealerName, detail)}
      detail={date}
      onPress={linkTo(...getEntryTarget(entry))}
    />
  );
}
