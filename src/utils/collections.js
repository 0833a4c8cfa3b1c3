/** Returns `items` with `item` at the end, once, or without it. */
export function toggleItem(items, item, isIncluded) {
  const otherItems = items.filter((other) => other !== item);
  return isIncluded ? [...otherItems, item] : otherItems;
}

/** The fields of `values` that differ from `original`. Sending only these keeps a colleague's edit. */
export function pickChangedFields(values, original) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}
