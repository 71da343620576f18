import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from './usePressCooldown';

/** False for `DOUBLE_TAP_MS` after mounting, and after each change of `contentKey`. */
export const useIsSettled = contentKey => {
  const [settledKey, setSettledKey] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSettledKey(contentKey),
      DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  return settledKey === contentKey;
};
