import { useTranslation } from 'react-i18next';
import { describeTermDays } from '../../../components/describeTermDays';
import { Badge, Callout, HeadlineCard } from '../../../design-system';
import {
  compareMoney,
  formatCompactMoney,
  formatMoney,
  formatMonthName,
  formatWholeMoney,
  groupDigits,
} from '../../../utils';

function listBalanceFigures({ outstanding, overdue }, t) {
  return outstanding === null
    ? []
    : [
        { label: t('outstanding'), value: formatCompactMoney(outstanding) },
        { label: t('overdue'), value: formatCompactMoney(overdue) },
      ];
}

function CreditSummary({ credit }) {
  const { t } = useTranslation('workbench');
  const isOverLimit = compareMoney(credit.available, '0') < 0;
  const terms = describeTermDays(credit.termDays);
  return (
    <>
      <HeadlineCard
        label={t('availableCredit')}
        value={formatMoney(credit.available)}
        badge={<Badge label={isOverLimit ? t('overLimit') : terms} tone="onGradient" />}
        figures={[
          { label: t('creditLimit'), value: formatCompactMoney(credit.creditLimit) },
          ...listBalanceFigures(credit, t),
        ]}
      />
      {credit.isSuspended && (
        <Callout tone="error" title={t('suspended')} message={t('suspendedHint')} />
      )}
    </>
  );
}

/** The headline for the user's side: a dealer's credit, or the month's orders for staff. */
export function SummaryCard({ workbench }) {
  const { t } = useTranslation('workbench');
  const { credit, month, orderTotal, orderCount, outstanding } = workbench;
  const balanceFigures = listBalanceFigures(workbench, t);

  if (credit) {
    return <CreditSummary credit={credit} />;
  }
  if (orderTotal !== null) {
    return (
      <HeadlineCard
        label={t('confirmedOrders', { month: formatMonthName(month) })}
        value={formatWholeMoney(orderTotal)}
        figures={[{ label: t('orderCount'), value: groupDigits(orderCount) }, ...balanceFigures]}
      />
    );
  }
  return outstanding === null ? null : (
    <HeadlineCard
      label={t('outstanding')}
      value={formatWholeMoney(outstanding)}
      figures={balanceFigures.slice(1)}
    />
  );
}
