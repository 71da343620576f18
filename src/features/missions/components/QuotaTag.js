import { Tag } from '../../../components/Tag';
import { FREE_WEEKLY_QUOTA } from '../../../domain/missions/missions';
import { useRemainingQuota } from '../hooks/useRemainingQuota';

export const QuotaTag = () => {
  const remainingCount = useRemainingQuota();
  return remainingCount === Infinity ? (
    <Tag label="Unlimited with Pro" tone="accent" />
  ) : (
    <Tag label={`${remainingCount} of ${FREE_WEEKLY_QUOTA} left this week`} />
  );
};
