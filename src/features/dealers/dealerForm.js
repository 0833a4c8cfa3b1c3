import * as yup from 'yup';
import { choiceRule, integerRule, listRule, moneyRule, taxIdRule, textRule } from '../../utils';

export const MAX_ADDRESS_COUNT = 20;

export const termDaysRule = (options) => integerRule({ min: 0, max: 180, ...options });
export const creditLimitRule = (options) => moneyRule({ min: '0', ...options });

export const profileSchema = yup.object({
  name: textRule(),
  taxId: taxIdRule(),
  region: textRule(),
  contactName: textRule({ isOptional: true }),
  contactPhone: textRule({ max: 40, isOptional: true }),
  addresses: listRule({ min: 0, max: MAX_ADDRESS_COUNT }).of(
    yup.object({ text: textRule({ max: 200, isOptional: true }) }),
  ),
});

export const newDealerSchema = profileSchema.shape({
  ownerId: choiceRule(),
  creditLimit: creditLimitRule({ isOptional: true }),
  termDays: termDaysRule({ isOptional: true }),
  openingBalance: moneyRule({ min: '-9999999999.99', isOptional: true }),
  openingDate: choiceRule({ isOptional: true }),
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
