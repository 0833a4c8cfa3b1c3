import { useTranslation } from 'react-i18next';
import { HeadlineCard } from '../../../design-system';
import { formatCompactMoney, formatMoney, formatShortMonthName, groupDigits } from '../../../utils';

const listBalanceFigures = ({ ledgerBalance, overdue }, t) => [
  { label: t('totals.balance'), value: formatCompactMoney(ledgerBalance) },
  { label: t('totals.overdue'), value: formatCompactMoney(overdue) },
];

export function InvoiceTotals({ totals }) {
  const { t } = useTranslation('finance');
  return (
    <HeadlineCard
      label={t('totals.invoicedIn', { month: totals.month })}
      value={formatMoney(totals.invoiced)}
      figures={[
        { label: t('segments.invoices'), value: groupDigits(totals.invoiceCount) },
        { label: t('totals.tax'), value: formatCompactMoney(totals.taxAmount) },
        { label: t('totals.overdue'), value: formatCompactMoney(totals.overdue) },
      ]}
    />
  );
}

export function ReceiptTotals({ totals }) {
  const { t } = useTranslation('finance');
  return (
    <HeadlineCard
      label={t('totals.receivedIn', { month: totals.month })}
      value={formatMoney(totals.received)}
      figures={[
        { label: t('segments.receipts'), value: groupDigits(totals.receiptCount) },
        ...listBalanceFigures(totals, t),
      ]}
    />
  );
}

export function StatementTotals({ totals, isOneDealer }) {
  const { t } = useTranslation('finance');
  const counts = {
    issued: totals.issuedCount,
    disputed: totals.disputedCount,
    confirmed: totals.confirmedCount,
  };
  const hasStatements = Object.values(counts).some(Boolean);
  const countFigures = Object.entries(counts).map(([state, count]) => ({
    label: t(`statementStates.${state}`),
    value: groupDigits(count),
  }));
  return (
    <HeadlineCard
      label={t('totals.closingOf', { month: totals.statementMonth })}
      value={hasStatements ? formatMoney(totals.statementClosing) : t('totals.notIssued')}
      figures={isOneDealer ? listBalanceFigures(totals, t) : countFigures}
    />
  );
}

export function LedgerTotals({ totals }) {
  const { t } = useTranslation('finance');
  const month = formatShortMonthName(totals.month);
  return (
    <HeadlineCard
      label={t('totals.balance')}
      value={formatMoney(totals.ledgerBalance)}
      figures={[
        { label: t('totals.invoiced', { month }), value: formatCompactMoney(totals.invoiced) },
        { label: t('totals.received', { month }), value: formatCompactMoney(totals.received) },
      ]}
    />
  );
}
