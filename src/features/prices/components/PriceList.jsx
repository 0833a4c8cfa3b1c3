import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createFilterOptions, PagedList, useSearch } from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { usePriceList } from '../hooks';
import { PriceCard } from './PriceCard';

const MAIN_STATUSES = ['inReview', 'inForce', 'upcoming', 'expired', 'rejected'];
const RARE_STATUSES = ['usedUp', 'replaced', 'revoked', 'withdrawn'];

/** The prices in the user's scope, or those of `dealerId`. It fills a screen or a tab. */
export function PriceList({ dealerId, header }) {
  const { t } = useTranslation('prices');
  const linkTo = useRouteLink();
  const isDealerUser = useIsDealerUser();
  const showsDealer = !isDealerUser && !dealerId;
  const search = useSearch(t(showsDealer ? 'searchHint' : 'productSearchHint'));
  const [status, setStatus] = useState(null);
  const query = usePriceList({ dealerId, search: search.value, status });
  const counts = query.firstPage?.statusCounts;

  const rareStatuses = RARE_STATUSES.filter(
    (value) => showsDealer || counts?.[value] || value === status,
  );
  const options = createFilterOptions(
    [...MAIN_STATUSES, ...rareStatuses],
    (value) => t(`statuses.${value}`),
    counts,
  );

  return (
    <PagedList
      query={query}
      header={header}
      search={search}
      filter={{ options, value: status, onChange: setStatus }}
      create={{ label: t('apply'), onPress: linkTo(Route.PriceForm, { dealerId }) }}
      empty={{ icon: 'tag-outline', message: t('emptyHint') }}
      renderItem={(price) => <PriceCard price={price} showsDealer={showsDealer} />}
    />
  );
}
