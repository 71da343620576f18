import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import {
  renderApp,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { NOW, shiftNow } from './support/time';

const COUNTS = [20, 18, 10, 6, 0, 0];

test('the estimate returns after one launch with the clock a year ahead', async () => {
  const device = await renderApp({ estimate: { counts: COUNTS } });
  await resumeApp(device, shiftNow(365));
  await runAndSettle(device.services.appLifecycle.emitBackground);

  jest.setSystemTime(NOW);
  await restartApp(device);

  expect(screen.getByText('Estimate')).toBeOnTheScreen();
});

describe('an estimate made with the clock a year ahead', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({
      estimate: { counts: COUNTS, createdAt: shiftNow(365) },
      matches: [buildMatch()],
    });
  });

  test('is open after the correction', () => {
    expect(screen.getByText('Estimate')).toBeOnTheScreen();
  });

  test('expires 30 days after the first match', async () => {
    await resumeApp(device, shiftNow(30));

    expect(screen.queryByText('Estimate')).toBeNull();
  });
});
