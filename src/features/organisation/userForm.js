import * as yup from 'yup';
import { rolesRule } from '../../components/RolePicker';
import { choiceRule, listRule, mobileRule, pickChangedFields, textRule } from '../../utils';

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
    account: textRule({ min: 2, max: 64 }),
    name: textRule(),
    mobile: mobileRule({ isOptional: user?.mobile === '' }),
    side: choiceRule(),
    roleIds: rolesRule({ min: user ? 0 : 1 }),
    dealerId: choiceRule({ isOptional: true }).when('side', {
      is: 'dealer',
      then: () => choiceRule(),
    }),
    customerIds: listRule({ min: 0 }),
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
