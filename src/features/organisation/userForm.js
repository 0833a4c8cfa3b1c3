import * as yup from 'yup';
import { createRolesRule } from '../../components/RolePicker';
import {
  createChoiceRule,
  createListRule,
  createMobileRule,
  createTextRule,
  pickChangedFields,
} from '../../utils';

const FIELDS_BY_SIDE = {
  sales: ['superiorId', 'deptId', 'crmDeptId', 'customerIds'],
  dealer: ['dealerId'],
  admin: ['superiorId', 'deptId', 'crmDeptId'],
};

export const SIDES = Object.keys(FIELDS_BY_SIDE);

export const hasField = (side, name) => FIELDS_BY_SIDE[side].includes(name);

/** `user` is the one being edited, if any. The first administrator starts without a mobile. */
export function createUserSchema(user) {
  return yup.object({
    account: createTextRule({ min: 2, max: 64 }),
    name: createTextRule(),
    mobile: createMobileRule({ isOptional: user?.mobile === '' }),
    side: createChoiceRule(),
    roleIds: createRolesRule({ min: user ? 0 : 1 }),
    dealerId: createChoiceRule({ isOptional: true }).when('side', {
      is: 'dealer',
      then: () => createChoiceRule(),
    }),
    customerIds: createListRule({ min: 0 }),
  });
}

export const toUserValues = (user) => ({
  account: user?.account ?? '',
  name: user?.name ?? '',
  mobile: user?.mobile ?? '',
  side: user?.side ?? 'sales',
  roleIds: user?.roleIds ?? [],
  dealerId: user?.dealerId ?? null,
  superiorId: user?.superiorId ?? null,
  deptId: user?.deptId ?? null,
  crmDeptId: user?.crmDeptId ?? null,
  customerIds: user?.customerIds ?? [],
});

export function toNewUserBody(values) {
  const names = ['account', 'name', 'mobile', 'side', 'roleIds', ...FIELDS_BY_SIDE[values.side]];
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** Holds only the changed fields, so that it cannot undo another administrator's edit. */
export function toUserPatch(values, defaults) {
  return pickChangedFields({ ...values, mobile: values.mobile ?? '' }, defaults);
}
