import { formatCount } from '../../text/formatNumbers';

export const describeTemplate = ({ durationDays, summary }) =>
  `${formatCount(durationDays, 'day')} · ${summary}`;
