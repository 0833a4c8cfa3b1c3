import { addDays, format, parseISO, startOfMonth } from 'date-fns';
import { createDigits, getBusinessDate } from './factories';
import { createShipment } from './shipments';

/** Returns the last day of the previous business month, as `YYYY-MM-DD`. */
export const getLastMonthEnd = () =>
  format(addDays(startOfMonth(parseISO(getBusinessDate())), -1), 'yyyy-MM-dd');

/** Invoices a new shipment of 3 of the company's product, which is 300.00 by default. */
export async function createInvoice(admin, company, fields) {
  const shipment = await createShipment(admin, company, { qty: 3 });
  return admin.api.post('/invoices', {
    no: createDigits(12),
    date: getBusinessDate(),
    shipmentIds: [shipment.id],
    ...fields,
  });
}

/** Issues last month's statement to the company's dealer. Resolves to its one invoice. */
export async function issueStatement(admin, company) {
  const date = getLastMonthEnd();
  const invoice = await createInvoice(admin, company, { date });
  await admin.api.post('/statements/issue', { month: date.slice(0, 7) });
  return invoice;
}
