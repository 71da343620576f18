import { useIsFocused } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useClockStore } from '../../../store/storeHooks';
import { buildLogItems } from '../buildLogItems';

/**
 * Returns the Log's headers and rows. A tap changes a row's content, but never which
 * rows are listed, their section or their order: the items are rebuilt only when `inputs` change.
 */
export const useLogItems = (matches, filter) => {
  const { now, foregroundedAt } = useClockStore();
  const inputs = {
    filter,
    foregroundedAt,
    matchCount: matches.length,
    isFocused: useIsFocused(),
    dayStart: startOfDay(now).getTime(),
  };

  const [layout, setLayout] = useState({ inputs: null, items: [] });
  if (!shallow(layout.inputs, inputs)) {
    setLayout({ inputs, items: buildLogItems(matches, filter, now) });
  }
  return layout.items;
};
