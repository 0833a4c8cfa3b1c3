/** The process type that each of a customer's `allowedActions` starts. */
export const PROCESS_TYPES_BY_ACTION = { register: 'customerReg', apply: 'customerApp' };

export const PROCESS_TYPES_BY_KIND = { first: 'productReg', secondary: 'secondaryReg' };
