import { useRef, useState } from 'react';

/**
 * Wraps an async `action`. `runAction` ignores calls while one is pending, and
 * never rejects: a failure goes to `error`, and to `onError` when given.
 */
export const useAsyncAction = (action, onError) => {
  const [state, setState] = useState({ isPending: false, error: null });
  // A second tap can arrive before the render that follows the first.
  const isPendingRef = useRef(false);

  const runAction = async (...parameters) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...parameters);
      setState({ isPending: false, error: null });
    } catch (error) {
      setState({ isPending: false, error });
      onError?.(error);
    } finally {
      isPendingRef.current = false;
    }
  };

  return { ...state, runAction };
};
