import { buildLocation, runOn, settle } from './support';

jest.mock('expo-location', () =>
  jest.requireActual('./fake-expo-location').createFakeExpoLocation(),
);

function launch(os) {
  jest.resetModules();
  runOn(os);
  const Location = jest.requireMock('expo-location');
  const { gps } = jest.requireActual('../gps');
  const onFix = jest.fn();
  const onError = jest.fn();
  const start = () => {
    gps.start(onFix, onError);
    return settle();
  };
  return { gps, start, onFix, onError, Location, phone: Location.phone };
}

describe('access', () => {
  const granted = { status: 'granted', granted: true };
  const denied = { status: 'denied', granted: false, canAskAgain: false };

  it.each([
    [
      'notAsked',
      'before any prompt',
      { ...denied, status: 'undetermined', canAskAgain: true },
      true,
    ],
    ['notAsked', 'while Android would prompt again', { ...denied, canAskAgain: true }, true],
    ['refused', 'after a refusal', denied, true],
    ['switchedOff', 'when allowed with location off', granted, false],
    ['switchedOff', 'when iOS denies it because location is off', denied, false],
    [
      'approximate',
      'when coarse on Android',
      { ...granted, android: { accuracy: 'coarse' } },
      true,
    ],
    ['approximate', 'when reduced on iOS', { ...granted, ios: { accuracy: 'reduced' } }, true],
    ['granted', 'when precise', { ...granted, android: { accuracy: 'fine' } }, true],
  ])('is %s %s', async (access, _when, permission, isLocationOn) => {
    const { gps, phone } = launch('android');
    Object.assign(phone, { permission, isLocationOn });

    expect(await gps.getAccess()).toBe(access);
  });
});

describe('a fix', () => {
  async function receive(os, location) {
    const { start, onFix, phone } = launch(os);
    await start();
    phone.watches[0].send(buildLocation(location));
    return onFix.mock.lastCall[0];
  }

  it('is above the ellipsoid on Android', async () => {
    expect(await receive('android')).toMatchObject({ altitudeM: 3420, datum: 'ellipsoid' });
  });

  it('is above sea level on iOS', async () => {
    expect(await receive('ios')).toMatchObject({ altitudeM: 3420, datum: 'seaLevel' });
  });

  it('has null for what Android reports as 0', async () => {
    const fix = await receive('android', { accuracy: 0, altitude: 0, altitudeAccuracy: 0 });

    expect(fix).toMatchObject({ accuracyM: null, altitudeM: null, altitudeAccuracyM: null });
  });

  it('has null for what iOS reports as negative', async () => {
    const fix = await receive('ios', { altitudeAccuracy: -1, speed: -1 });

    expect(fix).toMatchObject({ altitudeM: null, altitudeAccuracyM: null, speedMps: null });
  });

  it('keeps an altitude that comes without an accuracy', async () => {
    const fix = await receive('android', { altitude: 3420, altitudeAccuracy: undefined });

    expect(fix).toMatchObject({ altitudeM: 3420, altitudeAccuracyM: null });
  });
});

describe.each(['android', 'ios'])('the watch on %s', (os) => {
  it('stays single however often it is started', async () => {
    const { start, phone } = launch(os);

    await Promise.all([start(), start()]);
    await start();

    expect(phone.watches).toHaveLength(1);
  });

  it('reports nothing after a stop', async () => {
    const { gps, start, onFix, phone } = launch(os);
    await start();
    const [watch] = phone.watches;

    gps.stop();
    watch.send(buildLocation());

    expect(onFix).not.toHaveBeenCalled();
  });

  it('reports again after a stop and a start', async () => {
    const { gps, start, onFix, phone } = launch(os);
    await start();

    gps.stop();
    await start();
    phone.watches.forEach((watch) => watch.send(buildLocation()));

    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('does not open when a stop overtakes the start', async () => {
    const { gps, start, phone } = launch(os);

    const starting = start();
    gps.stop();
    await starting;

    expect(phone.watches).toHaveLength(0);
  });

  it('opens only once location is switched on', async () => {
    const { start, phone } = launch(os);

    phone.isLocationOn = false;
    await start();
    expect(phone.watches).toHaveLength(0);

    phone.isLocationOn = true;
    await start();
    expect(phone.watches).toHaveLength(1);
  });
});

describe('on Android', () => {
  it('asks for fixes even while standing still, and for no settings dialog', async () => {
    const { start, Location } = launch('android');

    await start();

    expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it('keeps the same watch as the app leaves and returns', async () => {
    const { gps, start, phone } = launch('android');
    await start();
    const [watch] = phone.watches;

    gps.stop();
    await start();

    expect(phone.watches[0]).toBe(watch);
  });
});

describe('on iOS', () => {
  it('removes a watch that was still opening at the stop', async () => {
    const { gps, start, Location } = launch('ios');
    const subscription = { remove: jest.fn() };
    let finishOpening;
    Location.watchPositionAsync.mockReturnValueOnce(
      new Promise((resolve) => (finishOpening = resolve)),
    );
    await start();

    gps.stop();
    finishOpening(subscription);
    await settle();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it('reports the error that ends a watch', async () => {
    const { start, onError, phone } = launch('ios');
    await start();

    phone.watches[0].fail('Location unavailable');

    expect(onError).toHaveBeenCalledWith('Location unavailable');
  });

  it('replaces an ended watch at the next start', async () => {
    const { start, phone } = launch('ios');
    await start();
    const [endedWatch] = phone.watches;

    endedWatch.fail('Location unavailable');
    await start();

    expect(phone.watches).toHaveLength(1);
    expect(phone.watches[0]).not.toBe(endedWatch);
  });

  it('tries again at the next start after a watch is rejected', async () => {
    const { start, Location, phone } = launch('ios');
    Location.watchPositionAsync.mockRejectedValueOnce(new Error('Permission denied'));

    await start();
    await start();

    expect(phone.watches).toHaveLength(1);
  });

  it('keeps the new watch when the old one fails late', async () => {
    const { gps, start, phone } = launch('ios');
    await start();
    const [oldWatch] = phone.watches;
    gps.stop();
    await start();

    oldWatch.fail('Location unavailable');
    await settle();

    expect(phone.watches).toHaveLength(1);
  });
});
