import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../api';
import { isAccessError } from '../../api/ApiError';
import { countDaysUntil, describeError, formatDateTime, formatTime } from '../../utils';
import { Link } from '../controls/Link';
import { Banner } from '../screen/Banner';
import { useColors } from '../theme/ThemeProvider';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Whether a query has data to show. Cached data wins over any error but a loss of access. */
export function hasVisibleData(query) {
  return query.data !== undefined && !query.isPlaceholderData && !isAccessError(query.error);
}

/** What stands in for a query with no visible data. Its other props go to the Skeleton. */
export function QueryFallback({ query, isCompact, ...skeletonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const renderState = (name, props) => (
    <EmptyState
      tone="neutral"
      title={t(`states.${name}`)}
      message={props.message ?? t(`states.${name}Hint`)}
      isCompact={isCompact}
      {...props}
    />
  );

  if (isAccessError(query.error)) {
    const icon = query.error.code === 'notFound' ? 'file-search-outline' : 'lock-outline';
    return renderState(query.error.code, { icon });
  }
  if (!isOnline) {
    return renderState('offlineEmpty', { icon: 'wifi-off' });
  }
  if (query.isError && !query.isFetching) {
    return renderState('error', {
      icon: 'cloud-alert-outline',
      tone: 'error',
      message: describeError(query.error),
      action: { label: t('actions.retry'), icon: 'refresh', onPress: query.refetch },
    });
  }
  return <Skeleton {...skeletonProps} />;
}

/** Says that the app is offline or that a refresh failed, and how old the data on screen is. */
export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasData = hasVisibleData(query);
  if (isOnline && !(hasData && query.isError && !query.isFetching)) {
    return null;
  }

  const updatedAt = new Date(query.dataUpdatedAt).toISOString();
  const time = countDaysUntil(updatedAt) === 0 ? formatTime(updatedAt) : formatDateTime(updatedAt);
  const message = hasData ? t('states.dataFrom', { time }) : undefined;
  if (!isOnline) {
    return <Banner icon="wifi-off" title={t('states.offline')} message={message} />;
  }
  return (
    <Banner icon="cloud-alert-outline" title={t('states.refreshFailed')} message={message}>
      <Link
        label={t('actions.retry')}
        onPress={query.refetch}
        tone="inversePrimary"
        hasChevron={false}
      />
    </Banner>
  );
}

/** The `refreshControl` of a scroll view. It spins for a pull only, not for a background refetch. */
export function useRefreshControl(refetch) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);

  async function handlePull() {
    setIsPulled(true);
    await refetch();
    setIsPulled(false);
  }

  return (
    <RefreshControl
      refreshing={isPulled && isOnline}
      onRefresh={handlePull}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
