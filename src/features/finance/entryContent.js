import { Route } from '../../routes';
import { compareMoney, formatMoney, formatShortDate } from '../../utils';

export const STYLES_BY_ENTRY_KIND = {
  openingBalance: { icon: 'book-open-outline', tone: 'primary' },
  invoice: { icon: 'receipt-text-outline', tone: 'info' },
  receipt: { icon: 'cash-check', tone: 'success' },
  returnCredit: { icon: 'package-variant', tone: 'success' },
  adjustment: { icon: 'scale-balance', tone: 'warning' },
  reversal: { icon: 'undo-variant', tone: 'neutral' },
};

const ROUTES_BY_KIND = {
  invoice: Route.InvoiceDetail,
  receipt: Route.ReceiptDetail,
  returnCredit: Route.ReturnDetail,
};

/** The route and params of the record behind a ledger entry. The route is undefined for none. */
export const getEntryTarget = ({ kind, reversedKind, referenceId }) => [
  ROUTES_BY_KIND[reversedKind ?? kind],
  { id: referenceId },
];

function describeEntryDetail(entry, t) {
  switch (entry.kind) {
    case 'invoice':
      return t('dueOn', { date: formatShortDate(entry.dueDate) });
    case 'receipt':
      return t(`methods.${entry.method}`);
    case 'returnCredit':
      return entry.referenceNumber;
    default:
      return entry.note;
  }
}

/** Formats a ledger entry as `{icon, tone, title, date, detail, amount, amountTone}`. */
export function describeEntry(entry, t) {
  const titleKey = entry.reversedKind ? `reversals.${entry.reversedKind}` : `entries.${entry.kind}`;
  return {
    ...STYLES_BY_ENTRY_KIND[entry.kind],
    title: t(titleKey, { no: entry.referenceNumber }),
    date: formatShortDate(entry.date),
    detail: describeEntryDetail(entry, t),
    amount: formatMoney(entry.amount, { isSigned: true }),
    amountTone: compareMoney(entry.amount, '0') < 0 ? 'success' : undefined,
  };
}
