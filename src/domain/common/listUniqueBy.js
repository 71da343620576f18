/** Returns the first item for each distinct `getKey(item)`, in order. */
export const listUniqueBy = (items, getKey) => {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    itemsByKey.set(key, itemsByKey.get(key) ?? item);
  }
  return [...itemsByKey.values()];
};
