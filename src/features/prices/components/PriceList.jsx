import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../design-system';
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
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(null);
  const query = usePriceList({ dealerId, search, status });
  const counts = query.firstPage?.statusCounts;
  const showsDealer = !isDealerUser && !dealerId;

  const rareStatuses = RARE_STATUSES.filter(
    (value) => showsDealer || counts?.[value] || value === status,
  );
  const options = [...MAIN_STATUSES, ...rareStatuses].map((value) => ({
    value,
    label: t(`statuses.${value}`),
    count: counts?.[value],
  }));

  return (
    <PagedList
      query={query}
      header={header}
      search={{
        value: search,
        onChange: setSearch,
        placeholder: t(showsDealer ? 'searchHint' : 'productSearchHint'),
      }}
      filter={{
        options: [{ value: null, label: t('all') }, ...options],
        value: status,
        onChange: setStatus,
      }}
      create={{ label: t('apply'), onPress: linkTo(Route.PriceForm, { dealerId }) }}
      empty={{ icon: 'tag-outline', message: t('emptyHint') }}
      renderItem={(price) => <PriceCard price={price} showsDealer={showsDealer} />}
    />
  );
}
