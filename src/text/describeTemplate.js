import { formatCount } from './formatNumbers';

export const describeTemplate = ({ durationDays, summary }) =>
  `${formatCount(durationDays, 'day')} · ${summary}`;
