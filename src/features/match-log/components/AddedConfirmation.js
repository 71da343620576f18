import { useWatch } from 'react-hook-form';
import { AppText, Caption } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { convertDaysAgo } from '../../../domain/calendar/time';
import { useNow } from '../../../store/storeHooks';
import { formatDaysAgo } from '../../../text/formatDates';
import { STAGE_LABELS } from '../../../text/stageText';

/** Also names the stage and day that the next match inherits, whose fields may be scrolled out of view. */
export const AddedConfirmation = ({ text, control }) => {
  const now = useNow();
  const { stage, matchedDaysAgo } = useWatch({ control });
  return (
    <Column>
      <AppText variant="captionStrong" color="success" isCentered>
        {text}
      </AppText>
      {matchedDaysAgo !== null &&
        (stage !== 'matched' || matchedDaysAgo > 0) && (
          <Caption isCentered>
            Next one: matched{' '}
            {formatDaysAgo(convertDaysAgo(matchedDaysAgo, now), now)}
            {stage !== 'matched' && `, at ${STAGE_LABELS[stage]}`}
          </Caption>
        )}
    </Column>
  );
};
