import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useMatchLogStore } from '../store/storeHooks';

/**
 * Returns the matches as of the last moment that this screen had focus, so a
 * tap on one screen neither renders nor recomputes the screens behind it.
 */
export const useFocusedMatches = () => {
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState(null);
  const matches = useMatchLogStore(state =>
    isFocused || snapshot === null ? state.matches : snapshot,
  );
  if (matches !== snapshot) {
    setSnapshot(matches);
  }
  return matches;
};
