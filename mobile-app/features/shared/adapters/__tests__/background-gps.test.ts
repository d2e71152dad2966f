import { buildLocation, runOn, settle } from './support';

jest.mock('expo-location', () =>
  jest.requireActual('./fake-expo-location').createFakeExpoLocation(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../log', () => ({ log: { error: jest.fn() } }));

function launch(os) {
  jest.resetModules();
  runOn(os);
  const Location = jest.requireMock('expo-location');
  const { log } = jest.requireMock('../log');
  const { backgroundGps } = jest.requireActual('../background-gps');
  const onFixes = jest.fn();
  backgroundGps.listen(onFixes);
  const [, runTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;
  return { backgroundGps, onFixes, runTask, log, Location, phone: Location.phone };
}

describe('a batch', () => {
  it.each(['android', 'ios'])('is above the ellipsoid on %s', async (os) => {
    const { runTask, onFixes } = launch(os);

    await runTask({ data: { locations: [buildLocation()] } });

    expect(onFixes.mock.lastCall[0]).toMatchObject([{ datum: 'ellipsoid' }]);
  });

  it('arrives in time order, without repeats', async () => {
    const { runTask, onFixes } = launch('android');
    const locations = [3000, 1000, 3000, 2000].map((timestamp) => buildLocation({ timestamp }));

    await runTask({ data: { locations } });

    expect(onFixes.mock.lastCall[0].map((fix) => fix.ts)).toEqual([1000, 2000, 3000]);
  });

  it('keeps the task running until the app has stored it', async () => {
    const { runTask, onFixes } = launch('android');
    let isStored = false;
    onFixes.mockImplementation(async () => {
      await settle();
      isStored = true;
    });

    await runTask({ data: { locations: [buildLocation()] } });

    expect(isStored).toBe(true);
  });

  it('is logged when it holds an error in place of data', async () => {
    const { runTask, log } = launch('ios');
    const error = { code: 0, message: 'Location unknown' };

    await runTask({ data: null, error });

    expect(log.error).toHaveBeenCalledWith('Background location failed', error);
  });
});

describe('start', () => {
  it('asks Android for a service that reports a hiker who stands still', async () => {
    const { backgroundGps, Location, phone } = launch('android');

    await backgroundGps.start();

    expect(phone.task).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      foregroundService: { notificationTitle: 'Recording your hike' },
    });
  });

  it('tells iOS not to pause during a rest', async () => {
    const { backgroundGps, phone } = launch('ios');

    await backgroundGps.start();

    expect(phone.task.pausesUpdatesAutomatically).toBe(false);
  });

  it('rejects while location is switched off, and works once it is on', async () => {
    const { backgroundGps, phone } = launch('android');

    phone.isLocationOn = false;
    await expect(backgroundGps.start()).rejects.toThrow('Location is switched off');

    phone.isLocationOn = true;
    await backgroundGps.start();
    expect(phone.task).not.toBeNull();
  });
});

describe('stop', () => {
  it('resolves when no task is registered', async () => {
    const { backgroundGps } = launch('android');

    await expect(backgroundGps.stop()).resolves.toBeUndefined();
  });

  it('ends a task whose start is still pending', async () => {
    const { backgroundGps, phone } = launch('android');

    await Promise.all([backgroundGps.start(), backgroundGps.stop()]);

    expect(phone.task).toBeNull();
  });

  it('registers a task left by an earlier Android process before ending it', async () => {
    const { backgroundGps, Location, phone } = launch('android');
    phone.task = {};

    await backgroundGps.stop();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    expect(phone.task).toBeNull();
  });

  it('ends a leftover task even when it cannot be registered again', async () => {
    const { backgroundGps, Location, phone } = launch('android');
    phone.task = {};
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('The app is not in front'));

    await backgroundGps.stop();

    expect(phone.task).toBeNull();
  });
});
