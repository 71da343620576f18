const createEmitter = () => {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: () => listeners.forEach(listener => listener()),
  };
};

export const createFakeAppLifecycle = () => {
  const foreground = createEmitter();
  const background = createEmitter();
  return {
    onForeground: foreground.addListener,
    onBackground: background.addListener,
    emitForeground: foreground.emitEvent,
    emitBackground: background.emitEvent,
  };
};
