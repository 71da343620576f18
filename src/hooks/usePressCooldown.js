import { useEffect, useRef, useState } from 'react';

/** Longer than a double tap, and shorter than a deliberate repeat. */
export const DOUBLE_TAP_MS = 400;

/** `handlePress` calls `onPress`, then ignores presses for `DOUBLE_TAP_MS`. */
export const usePressCooldown = onPress => {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  // A second press can arrive before the render that follows the first.
  const timeoutIdRef = useRef(null);

  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  const endCooldown = () => {
    timeoutIdRef.current = null;
    setIsCoolingDown(false);
  };

  const handlePress = event => {
    if (timeoutIdRef.current === null) {
      timeoutIdRef.current = setTimeout(endCooldown, DOUBLE_TAP_MS);
      setIsCoolingDown(true);
      onPress(event);
    }
  };

  return { isCoolingDown, handlePress };
};
