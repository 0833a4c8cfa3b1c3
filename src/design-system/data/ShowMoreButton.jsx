import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api';
import { Button } from '../controls/Button';

/** Loads the next page of a `query` whose rows are part of a detail or a form. */
export function ShowMoreButton({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return query.hasNextPage ? (
    <Button
      label={t('actions.showMore')}
      variant="tonal"
      isLoading={query.isFetchingNextPage}
      isDisabled={!isOnline}
      onPress={query.fetchNextPage}
    />
  ) : null;
}
