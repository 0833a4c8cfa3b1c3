/** The icon and tone of each `Process.type`. Its name is the string `processTypes.<type>`. */
export const STYLES_BY_PROCESS_TYPE = {
  overLimit: { icon: 'credit-card-clock-outline', tone: 'warning' },
  orderChange: { icon: 'swap-horizontal', tone: 'info' },
  special: { icon: 'sale-outline', tone: 'success' },
  price: { icon: 'tag-outline', tone: 'success' },
  return: { icon: 'package-variant', tone: 'primary' },
  termChange: { icon: 'calendar-clock-outline', tone: 'warning' },
  contract: { icon: 'file-sign', tone: 'info' },
  customerApp: { icon: 'domain-plus', tone: 'primary' },
  customerReg: { icon: 'domain', tone: 'primary' },
  productReg: { icon: 'clipboard-text-outline', tone: 'primary' },
  secondaryReg: { icon: 'clipboard-text-multiple-outline', tone: 'primary' },
  userApp: { icon: 'account-plus-outline', tone: 'info' },
};
