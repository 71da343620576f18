import { formatCount } from './formatNumbers';

export const describeExcessLength = (length, lengthLimit) =>
  `That is ${formatCount(length - lengthLimit, 'character')} over the limit.`;
