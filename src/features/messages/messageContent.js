import { STYLES_BY_PROCESS_TYPE } from '../../components/processTypes';
import { Route } from '../../routes';
import { formatMoney, formatMonth, joinParts } from '../../utils';

// A review that is waiting takes the style of its process type instead.
const STYLES_BY_KIND = {
  reviewApproved: { icon: 'check-circle-outline', tone: 'success' },
  reviewRejected: { icon: 'close-circle-outline', tone: 'error' },
  reviewWithdrawn: { icon: 'undo-variant', tone: 'neutral' },
  orderCancelled: { icon: 'cart-remove', tone: 'error' },
  orderShipped: { icon: 'truck-outline', tone: 'info' },
  returnCredited: { icon: 'cash-refund', tone: 'success' },
  statementIssued: { icon: 'file-table-outline', tone: 'success' },
  statementDisputed: { icon: 'file-alert-outline', tone: 'warning' },
  statementReplied: { icon: 'message-reply-text-outline', tone: 'info' },
  userApproved: { icon: 'account-check-outline', tone: 'success' },
  dealerTransferred: { icon: 'account-switch-outline', tone: 'primary' },
  termsChanged: { icon: 'calendar-clock-outline', tone: 'primary' },
  priceGranted: { icon: 'tag-outline', tone: 'success' },
  receiptRecorded: { icon: 'cash-check', tone: 'success' },
  priceRevoked: { icon: 'tag-off-outline', tone: 'warning' },
};
const DEFAULT_STYLE = { icon: 'bell-outline', tone: 'primary' };

const ROUTES_BY_RECORD_TYPE = {
  order: Route.OrderDetail,
  shipment: Route.ShipmentDetail,
  return: Route.ReturnDetail,
  statement: Route.StatementDetail,
  user: Route.UserDetail,
  dealer: Route.DealerDetail,
  price: Route.PriceDetail,
  receipt: Route.ReceiptDetail,
};

export function getMessageTarget({ processId, recordType, recordId }) {
  return processId
    ? { route: Route.ProcessDetail, params: { id: processId } }
    : { route: ROUTES_BY_RECORD_TYPE[recordType], params: { id: recordId } };
}

/** Formats a message as `{icon, tone, title, subtitle, actorName, amount}`. */
export function describeMessage({ kind, params }, t) {
  const { processType, actorName, subject, dealerName, month, amount } = params;
  const type = processType && t(`processTypes.${processType}`);
  const names = new Set([subject, month && formatMonth(month), dealerName]);
  return {
    ...(STYLES_BY_KIND[kind] ?? STYLES_BY_PROCESS_TYPE[processType] ?? DEFAULT_STYLE),
    title: t([`kinds.${kind}`, 'kinds.other'], { type }),
    subtitle: joinParts(...names),
    actorName,
    amount: amount ? formatMoney(amount) : undefined,
  };
}
