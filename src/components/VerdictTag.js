import { Tag } from './Tag';

const VERDICT_TAGS = {
  candidate: { label: 'Leak', tone: 'primary' },
  noise: { label: 'Noise', tone: 'neutral' },
  on_track: { label: 'On track', tone: 'success' },
};

/** `isChosenLeak` marks the one candidate that loses the most people. */
export const VerdictTag = ({ verdict, isChosenLeak }) => {
  if (!verdict) {
    return null;
  }
  const { label, tone } = VERDICT_TAGS[verdict];
  return <Tag label={label} tone={isChosenLeak ? 'solid' : tone} />;
};
