import * as yup from 'yup';
import { choiceRule, listRule, moneyRule, reasonRule, textRule } from '../../utils';

const entryFields = { dealerId: choiceRule(), date: choiceRule() };
const documentFields = { ...entryFields, no: textRule({ max: 40 }) };

export const invoiceSchema = yup.object({ ...documentFields, shipmentIds: listRule() });

export const receiptSchema = yup.object({
  ...documentFields,
  amount: moneyRule(),
  method: choiceRule(),
});

export const adjustmentSchema = yup.object({
  ...entryFields,
  direction: choiceRule(),
  amount: moneyRule(),
  reason: reasonRule(),
});
