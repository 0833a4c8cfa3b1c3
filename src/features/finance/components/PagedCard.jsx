import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api';
import { Button, Card, QueryContent } from '../../../design-system';

/** The rows of a paged `query` in one card, with a button for the next page. */
export function PagedCard({ query, renderRow, empty }) {
  const { t } = useTranslation('finance');
  const isOnline = useIsOnline();
  return (
    <QueryContent query={query} rowCount={2}>
      {() => (
        <>
          {query.items.length > 0 ? <Card isDivided>{query.items.map(renderRow)}</Card> : empty}
          {query.hasNextPage && (
            <Button
              label={t('showMore')}
              variant="tonal"
              isLoading={query.isFetchingNextPage}
              isDisabled={!isOnline}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
