/**
 * Turns `{authorisation, product?}` rows into list items: each line's heading, then its products.
 * An item has the `type` 'line' or 'product', and `isLast` when it closes its line's card.
 */
export function groupCatalogRows(rows) {
  const items = rows.flatMap(({ authorisation, product }, index) => {
    const startsLine = authorisation.id !== rows[index - 1]?.authorisation.id;
    return [
      startsLine && { type: 'line', id: authorisation.id, authorisation },
      product && { type: 'product', id: product.id, authorisation, product },
    ].filter(Boolean);
  });
  return items.map((item, index) => ({ ...item, isLast: items[index + 1]?.type !== 'product' }));
}
