import { getWeekKey } from '../../../domain/calendar/weeks';
import { useSitrepStore } from '../../../store/storeHooks';

export const useIsSitrepRead = week =>
  useSitrepStore(state => state.readWeekKeys).has(getWeekKey(week.start));
