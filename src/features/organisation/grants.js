/** A role's grants are permissions (`order.read`), whole modules (`order.*`) or `*`. */
import { ALL_PERMISSIONS } from '../../components/RolePicker';
import { useCurrentUser } from '../../hooks';

/** In display order: daily work first, administration last. */
export const ICONS_BY_MODULE = {
  dealer: 'storefront-outline',
  authorisation: 'shield-check-outline',
  terms: 'calendar-clock-outline',
  price: 'tag-outline',
  customer: 'domain',
  order: 'cart-outline',
  contract: 'file-sign',
  shipment: 'truck-outline',
  return: 'package-variant',
  finance: 'cash-multiple',
  statement: 'file-document-outline',
  process: 'clipboard-check-outline',
  application: 'account-plus-outline',
  product: 'shape-outline',
  user: 'account-multiple-outline',
  role: 'shield-account-outline',
  dept: 'file-tree-outline',
};

export const getModuleKey = (permission) => permission.split('.')[0];

const getWildcard = (moduleKey) => `${moduleKey}.*`;

export function isGranted(grants, permission) {
  const coveringGrants = [ALL_PERMISSIONS, getWildcard(getModuleKey(permission)), permission];
  return coveringGrants.some((grant) => grants.includes(grant));
}

/** Returns `grants` with exactly `permissions` in `module`: as its wildcard, when they are all. */
export function setModuleGrants(grants, module, permissions) {
  const otherGrants = grants.filter((grant) => getModuleKey(grant) !== module.key);
  const isWhole = permissions.length === module.permissions.length;
  return [...otherGrants, ...(isWhole ? [getWildcard(module.key)] : permissions)].sort();
}

/** Returns `canGrant(permission)`. Only an administrator grants what they do not hold. */
export function useCanGrant() {
  const { isAdministrator, permissions } = useCurrentUser();
  return (permission) => isAdministrator || permissions.includes(permission);
}
