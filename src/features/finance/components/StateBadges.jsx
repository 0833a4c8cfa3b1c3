import { useTranslation } from 'react-i18next';
import { Badge } from '../../../design-system';
import { useIsDealerUser } from '../../../hooks';

const TONES_BY_PAYMENT_STATE = {
  unpaid: 'primary',
  partlyPaid: 'info',
  overdue: 'error',
  paid: 'success',
  voided: 'neutral',
};

export const TONES_BY_STATEMENT_STATE = {
  issued: 'warning',
  disputed: 'error',
  confirmed: 'success',
};

export function PaymentBadge({ invoice: { paymentState, overdueDays } }) {
  const { t } = useTranslation('finance');
  return (
    <Badge
      label={t(`paymentStates.${paymentState}`, { count: overdueDays })}
      tone={TONES_BY_PAYMENT_STATE[paymentState]}
    />
  );
}

/** Returns `describeState(state)`. An issued statement is a task for the dealer, not for staff. */
export function useStatementStateLabel() {
  const { t } = useTranslation('finance');
  const isDealerUser = useIsDealerUser();
  return (state) =>
    t(`statementStates.${state === 'issued' && isDealerUser ? 'toConfirm' : state}`);
}

export function StatementBadge({ state, tone = TONES_BY_STATEMENT_STATE[state] }) {
  const describeState = useStatementStateLabel();
  return <Badge label={describeState(state)} tone={tone} />;
}
