import { AppText, Caption } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { formatCount, formatInteger } from '../../../text/formatNumbers';
import { joinDetails } from '../../../text/joinDetails';

export const MatchedFigures = ({ funnel }) => {
  const { matchedCount, inboundCount, withdrawnCount } = funnel;
  const title = `Matched ${formatInteger(matchedCount)}`;
  const details = joinDetails([
    withdrawnCount > 0 && `You passed on ${formatInteger(withdrawnCount)}`,
    inboundCount > 0 && `${formatCount(inboundCount, 'writes', 'write')} first`,
  ]);
  return (
    <Column>
      <AppText role="heading" aria-label={title} variant="strong">
        {title}
      </AppText>
      <Caption>{details || 'New matches in this range'}</Caption>
    </Column>
  );
};
