import { formatMoney, formatShortDate, joinParts } from '../../utils';

/** Formats a shipment of an invoice as the props of a row. */
export const describeShipment = (shipment) => ({
  title: shipment.no,
  subtitle: joinParts(formatShortDate(shipment.createdAt), shipment.orderNumber),
  amount: formatMoney(shipment.amount),
});
