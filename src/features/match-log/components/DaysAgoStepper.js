import { Stepper } from '../../../components/Stepper';
import { convertDaysAgo } from '../../../domain/calendar/time';
import { useNow } from '../../../store/storeHooks';
import { formatDay } from '../../../text/formatDates';

export const MAX_DAYS_AGO = 999;

export const DaysAgoStepper = ({ label, value, ...stepperProps }) => {
  const now = useNow();
  return (
    <Stepper
      label={`${label}, days ago`}
      caption={value !== null && formatDay(convertDaysAgo(value, now), now)}
      value={value}
      max={MAX_DAYS_AGO}
      {...stepperProps}
    />
  );
};
