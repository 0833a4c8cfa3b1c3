export const PASSWORD = 'my own password';
export const DEPARTMENT = 'Channel sales';
export const DEALER = { name: 'Huadong Electric', taxId: '91330100MA0000001F' };
export const PRODUCT = { name: 'Servo drive', code: 'SD-750', line: 'Servo systems' };

/** Each user has a page under the same key. A `role` is the name of a preset. */
export const USERS = {
  manager: {
    name: 'Wang Fang',
    account: 'wang.fang',
    side: 'Sales',
    role: 'Sales manager',
    department: DEPARTMENT,
  },
  salesperson: {
    name: 'Chen Wei',
    account: 'chen.wei',
    side: 'Sales',
    role: 'Salesperson',
    department: DEPARTMENT,
    superiorName: 'Wang Fang',
  },
  accountant: { name: 'Zhao Min', account: 'zhao.min', side: 'Head office', role: 'Finance' },
  warehouseClerk: { name: 'Sun Lei', account: 'sun.lei', side: 'Head office', role: 'Warehouse' },
  dealer: { name: 'Han Xue', account: '13900139000', role: 'Dealer' },
};
