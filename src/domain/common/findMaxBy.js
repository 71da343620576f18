/** Returns the item with the largest `getValue(item)`, or undefined without items. A tie goes to the earlier item. */
export const findMaxBy = (items, getValue) =>
  items.reduce(
    (largest, item) => (getValue(item) > getValue(largest) ? item : largest),
    items[0],
  );
