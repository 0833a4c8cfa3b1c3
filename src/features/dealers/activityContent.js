import { STYLES_BY_PROCESS_TYPE } from '../../components/processTypes';
import { Route } from '../../routes';
import { formatDay, formatMoney, joinNames } from '../../utils';

const STYLES_BY_KIND = {
  created: { icon: 'storefront-outline', tone: 'primary' },
  edited: { icon: 'pencil-outline', tone: 'neutral' },
  suspended: { icon: 'pause', tone: 'error' },
  resumed: { icon: 'play', tone: 'success' },
  transferred: { icon: 'account-arrow-right-outline', tone: 'primary' },
  note: { icon: 'note-text-outline', tone: 'warning' },
  lineAuthorised: { icon: 'shield-check-outline', tone: 'primary' },
  lineRenewed: { icon: 'shield-refresh-outline', tone: 'primary' },
  lineRevoked: { icon: 'shield-off-outline', tone: 'error' },
  productExcluded: { icon: 'cancel', tone: 'neutral' },
  productRestored: { icon: 'restore', tone: 'primary' },

  submitted: { icon: 'cart-outline', tone: 'info' },
  confirmed: { icon: 'cart-check', tone: 'info' },
  remainderClosed: { icon: 'cart-minus', tone: 'neutral' },
  cancelled: { icon: 'cart-off', tone: 'neutral' },

  approve: { icon: 'check', tone: 'success' },
  reject: { icon: 'close', tone: 'error' },
  withdraw: { icon: 'undo', tone: 'neutral' },
  transfer: { icon: 'account-arrow-right-outline', tone: 'neutral' },
  reassign: { icon: 'account-arrow-right-outline', tone: 'neutral' },

  openingBalance: { icon: 'book-open-outline', tone: 'neutral' },
  invoice: { icon: 'receipt-text-outline', tone: 'primary', route: Route.InvoiceDetail },
  receipt: { icon: 'cash-check', tone: 'success', route: Route.ReceiptDetail },
  returnCredit: { icon: 'package-variant', tone: 'success', route: Route.ReturnDetail },
  adjustment: { icon: 'scale-balance', tone: 'neutral' },
  reversal: { icon: 'undo', tone: 'error' },
};
const ROUTES_BY_SOURCE = { order: Route.OrderDetail, process: Route.ProcessDetail };

function describeDetail({ source, kind, subject, params }, t) {
  if (kind === 'edited') {
    return joinNames(params.fields.map((field) => t(`fields.${field}`)));
  }
  if (kind === 'transferred') {
    return t('activity.previousOwner', { name: params.previousOwnerName });
  }
  if (params?.validTo) {
    return t('validTo', { date: params.validTo });
  }
  // The subject of a term change is the dealer, whose timeline this is.
  return source === 'dealer' || params?.processType === 'termChange' ? undefined : subject;
}

/** Formats one entry: `{icon, tone, title, detail?, amount?, route?}`. */
export function describeActivity(entry, t) {
  const { source, kind, subject, amount, params } = entry;
  const processType = params?.processType;
  return {
    route: ROUTES_BY_SOURCE[source],
    ...(STYLES_BY_KIND[kind] ?? STYLES_BY_PROCESS_TYPE[processType]),
    title: t(`activity.${source}.${kind}`, {
      subject,
      review: processType && t(`processTypes.${processType}`),
      reviewerName: params?.reviewerName,
    }),
    detail: describeDetail(entry, t),
    amount: amount && formatMoney(amount, { isSigned: source === 'ledger' }),
  };
}

/** Groups `entries`, which are newest first, into `{id, day, entries}`. */
export function groupByDay(entries) {
  const groups = [];
  entries.forEach((entry) => {
    const day = formatDay(entry.createdAt);
    if (groups.at(-1)?.day !== day) {
      groups.push({ id: entry.id, day, entries: [] });
    }
    groups.at(-1).entries.push(entry);
  });
  return groups;
}
