import { Route } from '../../../src/routes';
import { findParams, groupScreens, pressControl } from './builders';

const findIssuedStatement = findParams('/statements?state=issued');

export const financeScreens = [
  ...['invoices', 'receipts', 'statements', 'ledger'].map((segment) => ({
    route: Route.Finance,
    name: segment,
    params: { segment },
  })),
  ...groupScreens({ route: Route.Finance, roles: ['finance'], params: { segment: 'statements' } }, [
    { name: 'month', steps: [pressControl(/Month|All months/)] },
    { name: 'issue', steps: [pressControl('Issue statements')] },
  ]),
  { route: Route.InvoiceDetail, params: findParams('/invoices?isUnpaid=true') },
  { route: Route.InvoiceForm, params: findParams('/finance/uninvoiced-dealers', 'dealerId') },
  { route: Route.ReceiptDetail, params: findParams('/receipts') },
  { route: Route.ReceiptForm, params: findParams('/dealers', 'dealerId') },
  { route: Route.AdjustmentForm },
  ...groupScreens({ route: Route.StatementDetail, params: findIssuedStatement }, [
    {},
    { name: 'dispute', roles: ['dealer'], steps: [pressControl('Dispute')] },
    { name: 'disputed', roles: ['finance'], params: findParams('/statements?state=disputed') },
  ]),
];
