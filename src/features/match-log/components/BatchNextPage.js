import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { formatCount, formatMatchCount } from '../../../text/formatNumbers';

const describeRemainder = ({ isReviewed, remainingCount }) =>
  isReviewed
    ? `You skipped ${formatMatchCount(remainingCount)} before.`
    : `${formatCount(
        remainingCount,
        'older match',
        'older matches',
      )} to go. The recent ones matter most, so stop when you like.`;

/** Renders nothing after the last page. */
export const BatchNextPage = ({ page }) =>
  page.size > 0 && (
    <Column gap="sm">
      <Caption isCentered>{describeRemainder(page)}</Caption>
      <AppButton
        label={`Show ${page.size} ${page.isReviewed ? 'skipped' : 'more'}`}
        variant="neutral"
        isCompact
        onPress={page.show}
      />
    </Column>
  );
