export const createFakeAppLifecycle = () => {
  const listeners = new Set();
  return {
    onForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitForeground: () => listeners.forEach(listener => listener()),
  };
};
