import { groupCatalogRows } from './catalogItems';

const createRow = (lineId, productId) => ({
  authorisation: { id: lineId },
  product: productId && { id: productId },
});

it("puts one heading before each line's products and closes the card after them", () => {
  const rows = [createRow('expired'), createRow('servo', 'drive'), createRow('servo', 'motor')];

  expect(groupCatalogRows(rows).map(({ id, isLast }) => [id, isLast])).toEqual([
    ['expired', true],
    ['servo', false],
    ['drive', false],
    ['motor', true],
  ]);
});
