import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createFilterOptions, PagedList } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useProcessList } from '../hooks';
import { ProcessCard } from './ProcessCard';

const STATES = ['pending', 'approved', 'rejected', 'withdrawn'];

function getTypeOptions(countsByType, selectedType, t) {
  // The selected chip stays after its last review is decided, so that it can be turned off.
  const counts = { ...(selectedType && { [selectedType]: 0 }), ...countsByType };
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const options = Object.keys(counts)
    .sort()
    .map((type) => ({ value: type, label: t(`processTypes.${type}`), count: counts[type] }));
  return [{ value: null, label: t('all'), count: total }, ...options];
}

/** One tab. The reviewer's queue filters by type, and the other tabs by state. */
export function ProcessList({ tab, search }) {
  const { t } = useTranslation('processes');
  const linkTo = useRouteLink();
  const [filter, setFilter] = useState(null);
  const isQueue = tab === 'pending';
  const query = useProcessList({
    tab,
    search: search?.value,
    [isQueue ? 'type' : 'state']: filter,
  });
  const options = isQueue
    ? getTypeOptions(query.firstPage?.pendingCounts, filter, t)
    : createFilterOptions(STATES, (value) => t(`processStates.${value}`));

  return (
    <PagedList
      query={query}
      search={search}
      filter={options.length > 1 ? { options, value: filter, onChange: setFilter } : undefined}
      empty={{ icon: 'clipboard-check-outline', message: t(`emptyHints.${tab}`) }}
      renderItem={(process) => (
        <ProcessCard
          process={process}
          isInQueue={isQueue}
          onPress={linkTo(Route.ProcessDetail, { id: process.id })}
        />
      )}
    />
  );
}
