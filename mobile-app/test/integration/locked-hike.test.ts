import { selectAltitude } from '@/features/altimeter';
import { selectHike, startHike, stopHike } from '@/features/hiking';
import { installOn, PLATFORMS } from './native-app';

/** 1,440 m along and 130 m up. */
const CLIMB = { minutes: 20, speedMps: 1.2, upM: 130 };

async function startHikeOn(os) {
  const app = await installOn(os);
  await app.dispatch(startHike());
  return app;
}

/** Each is too low for GPS to count, so only a running barometer finds the 75 m of gain. */
async function crossThreeHills(app) {
  for (let hill = 0; hill < 3; hill++) {
    await app.pass({ minutes: 3, speedMps: 1.2, upM: 25 });
    await app.pass({ minutes: 3, speedMps: 1.2, upM: -25 });
  }
}

async function unlockAndReadHike(app) {
  await app.unlock();
  await app.pass({ seconds: 3 });
  return app.select(selectHike);
}

function expectWholeClimb({ distanceM, gainM }) {
  expect(distanceM).toBeNear(1440, 0.02 * 1440);
  expect(gainM).toBeNear(130, 10);
}

describe.each(PLATFORMS)('a locked hike on %s', (os) => {
  test('counts its distance and gain', async () => {
    const app = await startHikeOn(os);
    await app.lock();

    await app.pass(CLIMB);

    expectWholeClimb(await unlockAndReadHike(app));
  });

  test('stays above sea level, though its fixes are above the ellipsoid', async () => {
    const app = await startHikeOn(os);
    await app.lock();

    await app.pass({ minutes: 5, speedMps: 1.2 });

    expect(app.select(selectAltitude).altitudeM).toBeNear(1000, 1);
  });

  test('keeps the barometer, and so counts small hills', async () => {
    const app = await startHikeOn(os);
    await app.lock();

    await crossThreeHills(app);

    expect((await unlockAndReadHike(app)).gainM).toBeNear(75, 15);
  });

  test('lets go of GPS once it is stopped', async () => {
    const app = await startHikeOn(os);
    await app.lock();
    await app.pass({ minutes: 1 });
    await app.unlock();

    await app.dispatch(stopHike());

    expect(app.phone.locationTask).toBeNull();
  });
});

describe('on Android', () => {
  test('the barometer outlasts a swipe-away', async () => {
    const app = await startHikeOn('android');
    await app.swipeAway();

    await crossThreeHills(app);

    expect((await unlockAndReadHike(app)).gainM).toBeNear(75, 15);
  });

  test('fixes that arrive only after unlocking still count', async () => {
    const app = await startHikeOn('android');
    await app.lock();
    app.phone.isHoldingBatches = true;
    await app.pass(CLIMB);
    await app.unlock();
    await app.pass({ seconds: 2 });

    app.phone.isHoldingBatches = false;
    await app.pass({ seconds: 2 });

    expectWholeClimb(app.select(selectHike));
  });

  test('a locked minute takes four of the jobs that the system rations, at most', async () => {
    const app = await startHikeOn('android');
    await app.lock();

    await app.pass({ minutes: 1 });

    expect(app.phone.batchCount).toBeLessThanOrEqual(4);
  });
});
