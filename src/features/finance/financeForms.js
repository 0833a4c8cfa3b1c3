import * as yup from 'yup';
import {
  createChoiceRule,
  createListRule,
  createMoneyRule,
  createReasonRule,
  createTextRule,
} from '../../utils';

const entryFields = { dealerId: createChoiceRule(), date: createChoiceRule() };
const documentFields = { ...entryFields, no: createTextRule({ max: 40 }) };

export const invoiceSchema = yup.object({ ...documentFields, shipmentIds: createListRule() });

export const receiptSchema = yup.object({
  ...documentFields,
  amount: createMoneyRule(),
  method: createChoiceRule(),
});

export const adjustmentSchema = yup.object({
  ...entryFields,
  direction: createChoiceRule(),
  amount: createMoneyRule(),
  reason: createReasonRule(),
});
