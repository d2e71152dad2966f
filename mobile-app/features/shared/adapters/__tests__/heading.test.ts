import { runOn, settle } from './support';

jest.mock('expo-location', () =>
  jest.requireActual('./fake-expo-location').createFakeExpoLocation(),
);

function launch(os) {
  jest.resetModules();
  runOn(os);
  const { phone } = jest.requireMock('expo-location');
  const { heading } = jest.requireActual('../heading');
  return { heading, phone };
}

it.each([
  ['wraps Android’s true heading just west of north', 'android', -7, 353],
  ['takes Android’s -1 for an unknown true heading', 'android', -1, null],
  ['keeps due north on Android', 'android', 0, 0],
  ['takes any negative true heading on iOS for unknown', 'ios', -7, null],
  ['keeps due north on iOS', 'ios', 0, 0],
  ['keeps a true heading just west of north on iOS', 'ios', 359, 359],
])('%s', async (_rule, os, trueHeading, trueDeg) => {
  const { heading, phone } = launch(os);
  const onHeading = jest.fn();
  heading.watch(onHeading, jest.fn());
  await settle();

  phone.watches[0].send({ magHeading: 3, trueHeading });

  expect(onHeading).toHaveBeenCalledWith({ magneticDeg: 3, trueDeg });
});

it('drops a magnetic heading that iOS marks as unknown', async () => {
  const { heading, phone } = launch('ios');
  const onHeading = jest.fn();
  heading.watch(onHeading, jest.fn());
  await settle();

  phone.watches[0].send({ magHeading: -1, trueHeading: -1 });

  expect(onHeading).not.toHaveBeenCalled();
});

it('serves every watcher from the one watch that Android feeds', async () => {
  const { heading, phone } = launch('android');
  const [first, second] = [jest.fn(), jest.fn()];
  heading.watch(first, jest.fn());
  heading.watch(second, jest.fn());
  await settle();

  phone.watches.at(-1).send({ magHeading: 90, trueHeading: 93 });

  expect(first).toHaveBeenCalledTimes(1);
  expect(second).toHaveBeenCalledTimes(1);
});

it('removes the watch only when its last watcher leaves', async () => {
  const { heading, phone } = launch('android');
  const stopFirst = heading.watch(jest.fn(), jest.fn());
  const stopSecond = heading.watch(jest.fn(), jest.fn());

  stopFirst();
  await settle();
  expect(phone.watches).toHaveLength(1);

  stopSecond();
  await settle();
  expect(phone.watches).toHaveLength(0);
});

it('reports a missing permission, about which Android stays silent', async () => {
  const { heading, phone } = launch('android');
  phone.permission = { status: 'denied', granted: false };
  const onError = jest.fn();

  heading.watch(jest.fn(), onError);
  await settle();

  expect(onError).toHaveBeenCalledWith(new Error('The system heading needs location permission'));
});
