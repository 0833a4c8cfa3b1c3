import * as yup from 'yup';
import {
  createChoiceRule,
  createIntegerRule,
  createListRule,
  createMoneyRule,
  createTaxIdRule,
  createTextRule,
} from '../../utils';

export const MAX_ADDRESS_COUNT = 20;

export const createTermDaysRule = (options) => createIntegerRule({ min: 0, max: 180, ...options });
export const createCreditLimitRule = (options) => createMoneyRule({ min: '0', ...options });

export const profileSchema = yup.object({
  name: createTextRule(),
  taxId: createTaxIdRule(),
  region: createTextRule(),
  contactName: createTextRule({ isOptional: true }),
  contactPhone: createTextRule({ max: 40, isOptional: true }),
  addresses: createListRule({ min: 0, max: MAX_ADDRESS_COUNT }).of(
    yup.object({ text: createTextRule({ max: 200, isOptional: true }) }),
  ),
});

export const newDealerSchema = profileSchema.shape({
  ownerId: createChoiceRule(),
  creditLimit: createCreditLimitRule({ isOptional: true }),
  termDays: createTermDaysRule({ isOptional: true }),
  openingBalance: createMoneyRule({ min: '-9999999999.99', isOptional: true }),
  openingDate: createChoiceRule({ isOptional: true }),
});

/** The form's values for `dealer`, or for a new one. Addresses are objects for useFieldArray. */
export function toProfileValues(dealer = {}) {
  const { name = '', taxId = '', region = '', contactName = '', contactPhone = '' } = dealer;
  const addresses = dealer.addresses?.length ? dealer.addresses : [''];
  return {
    name,
    taxId,
    region,
    contactName,
    contactPhone,
    addresses: addresses.map((text) => ({ text })),
  };
}

/** Drops blank addresses, and blank optional values so that the server's defaults apply. */
export function toDealerBody({ addresses, ...values }) {
  return {
    ...Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
    addresses: addresses.map(({ text }) => text).filter(Boolean),
  };
}
