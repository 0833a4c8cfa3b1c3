import { Route } from '../../routes';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { AdjustmentFormScreen } from './screens/AdjustmentFormScreen';
import { FinanceScreen } from './screens/FinanceScreen';
import { InvoiceDetailScreen } from './screens/InvoiceDetailScreen';
import { InvoiceFormScreen } from './screens/InvoiceFormScreen';
import { ReceiptDetailScreen } from './screens/ReceiptDetailScreen';
import { ReceiptFormScreen } from './screens/ReceiptFormScreen';
import { StatementDetailScreen } from './screens/StatementDetailScreen';

export const locales = { en, zh };

export const screens = {
  [Route.Finance]: FinanceScreen,
  [Route.InvoiceDetail]: InvoiceDetailScreen,
  [Route.InvoiceForm]: InvoiceFormScreen,
  [Route.ReceiptDetail]: ReceiptDetailScreen,
  [Route.ReceiptForm]: ReceiptFormScreen,
  [Route.AdjustmentForm]: AdjustmentFormScreen,
  [Route.StatementDetail]: StatementDetailScreen,
};
