import { useState } from 'react';
import { useIsDealerUser } from '../../hooks';
import { useAccountQuery } from './hooks';

/** The filters that the Finance segments share. `params` goes to a list, `formParams` to a form. */
export function useFinanceFilters(initialDealerId) {
  const isDealerUser = useIsDealerUser();
  const [search, setSearch] = useState('');
  const [month, setMonth] = useState(null);
  // A dealer has no dealer filter, so one from the route could never be cleared.
  const [dealer, setDealer] = useState(
    initialDealerId && !isDealerUser ? { id: initialDealerId } : null,
  );
  const dealerId = dealer?.id ?? null;
  // A dealer from the route comes without its name.
  const account = useAccountQuery(dealer?.name ? null : dealerId).data;

  function clearFilters() {
    setSearch('');
    setMonth(null);
    setDealer(null);
  }

  return {
    isDealerUser,
    dealer: account ?? dealer,
    params: { search, month, dealerId },
    formParams: { dealerId },
    setSearch,
    setMonth,
    setDealer,
    clearFilters,
  };
}
