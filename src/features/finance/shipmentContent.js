import { describeProducts } from '../../components/describeProducts';
import { formatMoney, formatShortDate, joinParts } from '../../utils';

/** Words a shipment of an invoice as the props of a row. */
export const describeShipment = (shipment) => ({
  title: shipment.orderNumber,
  subtitle: joinParts(formatShortDate(shipment.createdAt), describeProducts(shipment)),
  amount: formatMoney(shipment.amount),
});
