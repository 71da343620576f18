import { format } from 'date-fns/format';
import { useStore } from 'zustand';
import { getSitrepDueAt } from '../../src/domain/sitreps/sitrepSchedule';
import { DAY_MS } from '../../src/domain/calendar/time';
import { getWeek } from '../../src/domain/calendar/weeks';

export const ClockControls = ({
  services: { getNow, appLifecycle },
  fakeState,
}) => {
  const clockOffsetMs = useStore(fakeState, state => state.clockOffsetMs);

  /** To the app, the time passes while it is in the background. */
  const shiftClock = durationMs => {
    fakeState.setState({ clockOffsetMs: clockOffsetMs + durationMs });
    appLifecycle.emitForeground();
  };

  return (
    <fieldset>
      <legend>Clock</legend>
      <p>{format(getNow(), 'EEE, MMM d, yyyy, HH:mm')}</p>
      <button onClick={() => shiftClock(DAY_MS)}>+1 day</button>
      <button onClick={() => shiftClock(7 * DAY_MS)}>+1 week</button>
      <button
        onClick={() => shiftClock(getSitrepDueAt(getWeek(getNow())) - getNow())}
      >
        Next Monday 09:00
      </button>
      <button onClick={() => shiftClock(-clockOffsetMs)}>Real time</button>
    </fieldset>
  );
};
