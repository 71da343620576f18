import { NOW, shiftNow } from '../../../test/support/time';
import { findPeriodIndex, isInPeriod, listPeriods } from './periods';

test.each(['week', 'month', 'quarter'])(
  'findPeriodIndex agrees with a linear search around every %s boundary',
  unit => {
    const periods = listPeriods({ from: shiftNow(-800), to: NOW, unit });
    const times = periods.flatMap(({ start, end }) => [
      start - 1,
      start,
      end - 1,
      end,
    ]);

    expect(times.map(time => findPeriodIndex(periods, time))).toEqual(
      times.map(time => periods.findIndex(period => isInPeriod(time, period))),
    );
  },
);
