import { format } from 'date-fns/format';
import { EmptyState } from '../../../components/EmptyState';
import {
  getSitrepDueAt,
  listUpcomingWeeks,
} from '../../../domain/sitreps/sitrepSchedule';
import { useNow, useSettingsStore } from '../../../store/storeHooks';

export const FirstSitrepNotice = () => {
  const now = useNow();
  const onboardedAt = useSettingsStore(
    state => state.settings.onboardedAt ?? now,
  );
  const [week] = listUpcomingWeeks({ onboardedAt, now, weekCount: 1 });
  const dueText = format(getSitrepDueAt(week), "EEEE, MMM d, 'at' H:mm");
  return (
    <EmptyState
      icon="newspaper-outline"
      title="Your first sitrep is on its way"
      body={`It comes on ${dueText}: what moved in your week, what did not, and one thing to do next.`}
    />
  );
};
