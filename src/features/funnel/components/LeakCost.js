import { AppText } from '../../../components/AppText';
import { formatDateGain } from '../text/formatDateGain';

/** A sentence to append inside an `AppText`. Renders nothing when `dateGain` is too small to state. */
export const LeakCost = ({ dateGain, color }) => {
  const cost = formatDateGain(dateGain);
  return (
    cost && (
      <>
        {' Estimated cost: '}
        <AppText variant="strong" color={color}>
          {cost}
        </AppText>
        .
      </>
    )
  );
};
