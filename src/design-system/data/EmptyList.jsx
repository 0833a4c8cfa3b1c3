import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** What a PagedList shows when the server returned no rows. */
export function EmptyList({ empty, create, isFiltered, onClearFilters, isCompact }) {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('states.noMatches')}
        message={t('states.noMatchesHint')}
        action={{ label: t('actions.clearFilters'), variant: 'tonal', onPress: onClearFilters }}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="tray"
      title={t('states.empty')}
      action={{ icon: 'plus', ...create }}
      isCompact={isCompact}
      {...empty}
    />
  );
}
