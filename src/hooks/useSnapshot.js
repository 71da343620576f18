import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { getEndOfDay } from '../domain/calendar/time';
import { useClockStore } from '../store/storeHooks';

/**
 * Caches `computeValue(previousValue)` until the next foreground, midnight, or
 * change in the `dependencies` array. `previousValue` is null on the first call.
 */
export const useSnapshot = (computeValue, dependencies) => {
  const { now, foregroundedAt } = useClockStore();
  const inputs = [foregroundedAt, getEndOfDay(now, 0), ...dependencies];
  const [snapshot, setSnapshot] = useState({ inputs: null, value: null });
  if (shallow(snapshot.inputs, inputs)) {
    return snapshot.value;
  }
  const value = computeValue(snapshot.value);
  setSnapshot({ inputs, value });
  return value;
};
