import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { go, openApp, press, settle, wait } from '../rendered-app';

const SPOT = { x: 200, y: 700 };

/** Unlike `press`, a tap lands on a spot of the screen. */
const tap = (label, { x, y } = SPOT) =>
  settle(() =>
    fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX: x, pageY: y } }),
  );

const finishDoubleTap = ({ x, y }) =>
  settle(() =>
    fireGestureHandler(getByGestureTestId('dashboard'), [
      { state: State.ACTIVE, absoluteX: x, absoluteY: y },
    ]),
  );

// The last tap of a test must not count as the first tap of the next.
afterEach(() => wait(1));

describe('a double tap', () => {
  test('on Continue does not open the tab beneath', async () => {
    await openApp({ isOnboarded: false });

    await tap('Continue');
    await tap('Tools');

    expect(screen.getByLabelText('Dashboard')).toBeSelected();
  });

  test('on Start does not pause the hike', async () => {
    await openApp();
    await go('Tools', 'Hiking');

    await tap('Start');
    await tap('Pause');

    expect(screen.queryByLabelText('Resume')).toBeNull();
  });

  test.each([
    { outcome: 'pass', label: 'Stop and save' },
    { outcome: 'close', label: 'Close modal' },
  ])('on Stop does not $outcome the confirmation', async ({ label }) => {
    await openApp();
    await go('Tools', 'Hiking', 'Start');

    await tap('Stop');
    await tap(label);

    expect(screen.getByLabelText('Stop and save')).toBeVisible();
  });

  test('on SOS does not cancel it', async () => {
    await openApp();
    await go('Tools');

    await tap('SOS');
    await tap('Cancel');

    expect(screen.getByRole('timer')).toBeVisible();
  });

  test('on a comfort rating is one entry, also from a shaking hand', async () => {
    const app = await openApp({ isPro: true, isOnline: true });
    await go('Settings', 'Comfort log');

    await tap('Cold');
    await wait(0.5);
    await tap('Cold', { x: SPOT.x + 20, y: SPOT.y - 20 });

    expect(await app.rows('comfortEntries')).toHaveLength(1);
  });

  test('on a dashboard button does not open Check-In', async () => {
    await openApp();

    await tap('Copy coordinates');
    await finishDoubleTap(SPOT);

    expect(screen.queryByLabelText('Capture')).toBeNull();
  });
});

describe('right after a tap', () => {
  async function rateCold() {
    const app = await openApp({ isPro: true, isOnline: true });
    await go('Settings', 'Comfort log');
    await tap('Cold');
    return app;
  }

  test('the control beside it works', async () => {
    const app = await rateCold();

    await tap('Cool', { x: SPOT.x, y: SPOT.y + 48 });

    expect(await app.rows('comfortEntries')).toHaveLength(2);
  });

  test('a press by a screen reader works', async () => {
    const app = await rateCold();

    await press('Cold');

    expect(await app.rows('comfortEntries')).toHaveLength(2);
  });

  test('a double tap elsewhere opens Check-In', async () => {
    await openApp();
    await tap('Copy coordinates');

    await finishDoubleTap({ x: 200, y: 150 });

    expect(screen.getByLabelText('Capture')).toBeVisible();
  });
});

test('an ignored tap does not prolong the wait, so tapping on and on cancels an SOS', async () => {
  await openApp();
  await go('Tools');
  await tap('SOS');

  await wait(0.3);
  await tap('Cancel');
  await wait(0.3);
  await tap('Cancel');

  expect(screen.queryByRole('timer')).toBeNull();
});
