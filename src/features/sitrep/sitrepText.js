import { findHeadlineDelta } from '../../domain/sitreps/stageDeltas';
import { parseWeekKey } from '../../domain/calendar/weeks';
import { formatWeekRange } from '../../text/formatDates';
import { STAGE_LABELS } from '../../text/stageText';

export const formatSitrepWeek = ({ weekKey }, now) =>
  formatWeekRange(parseWeekKey(weekKey), now);

export const getSitrepHeadline = (sitrep, previousSitrep) => {
  const { hasActivity, leak } = sitrep;
  if (!hasActivity) {
    return 'No activity logged';
  }
  if (leak) {
    const isRepeat = previousSitrep?.leak?.stage === leak.stage;
    return `${STAGE_LABELS[leak.stage]} is ${
      isRepeat ? 'still ' : ''
    }your leak`;
  }
  const celebrated = findHeadlineDelta(sitrep, previousSitrep);
  return celebrated
    ? `${STAGE_LABELS[celebrated.stage]} improved`
    : 'No confirmed leak';
};
