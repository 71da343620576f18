/** An in-memory object with the synchronous interface of `localStorage`. */
export const createMemoryStorage = () => {
  const entries = new Map();
  return {
    entries,
    getItem: key => entries.get(key) ?? null,
    setItem: (key, text) => entries.set(key, text),
    removeItem: key => entries.delete(key),
  };
};

/** Gives a synchronous `storage` the app's asynchronous interface. */
export const createFakeKeyValueStorage = storage => ({
  getItem: async key => storage.getItem(key),
  setItem: async (key, text) => storage.setItem(key, text),
  removeItem: async key => storage.removeItem(key),
});
