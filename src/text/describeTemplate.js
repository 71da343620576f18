import { formatCount } from './formatNumbers';
import { joinDetails } from './joinDetails';

export const describeTemplate = ({ durationDays, summary }) =>
  joinDetails([formatCount(durationDays, 'day'), summary]);
