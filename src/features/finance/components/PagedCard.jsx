import { Card, QueryContent, ShowMoreButton } from '../../../design-system';

/** The rows of a paged `query` in one card, with a button for the next page. */
export function PagedCard({ query, renderRow, empty }) {
  return (
    <QueryContent query={query} rowCount={2}>
      {() => (
        <>
          {query.items.length > 0 ? <Card isDivided>{query.items.map(renderRow)}</Card> : empty}
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryContent>
  );
}
