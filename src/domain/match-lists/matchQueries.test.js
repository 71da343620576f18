import { buildMatch } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { isStillActionable } from './matchQueries';

test.each([
  [{ stage: 'sustained' }, 10, true],
  [{ stage: 'sustained' }, 29, false],
  [{ stage: 'matched' }, 10, true],
  [{ stage: 'matched', isInbound: true }, 10, false],
  [{ stage: 'opened' }, 10, false],
])(
  'isStillActionable of %j after %i days is %s',
  (options, dayCount, expected) => {
    const match = buildMatch({ ...options, reachedAt: shiftNow(-dayCount) });

    expect(isStillActionable(match, NOW)).toBe(expected);
  },
);
