import { useCurrentUser } from '../../hooks';

const TRANSFER_PERMISSIONS = { dealers: 'dealer.transfer', customers: 'customer.reassign' };

export const STYLES_BY_HOLDING = {
  dealers: { icon: 'storefront-outline', tone: 'primary' },
  customers: { icon: 'domain', tone: 'info' },
  pendingReviews: { icon: 'clipboard-clock-outline', tone: 'warning' },
};

export const listHeldKinds = (holdings) =>
  Object.keys(STYLES_BY_HOLDING).filter((kind) => holdings[kind].count > 0);

/** The kinds of `holdings` that exist and that the current user may transfer. */
export function useTransferableKinds(holdings) {
  const { permissions } = useCurrentUser();
  const heldKinds = holdings ? listHeldKinds(holdings) : [];
  return heldKinds.filter((kind) => permissions.includes(TRANSFER_PERMISSIONS[kind]));
}
