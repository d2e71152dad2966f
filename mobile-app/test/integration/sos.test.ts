import { openEmergencyCall, openSos, readBatteryPct } from '@/features/sos/services/sos-service';
import { selectSosFacts } from '@/features/sos/sos-selectors';
import { writeSosText } from '@/features/sos/utils/sos-text';
import { installOn, PLATFORMS } from './native-app';

const HUT = '+41791234567';
const TEXT =
  'SOS. I need help. Position 46.5582, 7.9811 ±8 m, altitude 1,000 m, at 14:32. Battery 41%.';

/** Resolves to the failures that the phone has reported a second later. */
async function sendSos(app, phones) {
  const failures = [];
  const text = writeSosText(app.select(selectSosFacts), await app.dispatch(readBatteryPct()));
  app.dispatch(openSos(text, phones, (failure) => failures.push(failure)));
  await app.pass({ seconds: 1 });
  return failures;
}

describe.each(PLATFORMS)('on %s', (os) => {
  test('an SOS to a contact opens the SMS composer alone', async () => {
    const app = await installOn(os);

    await sendSos(app, [HUT]);

    expect(app.phone).toMatchObject({ composed: [{ phones: [HUT], text: TEXT }], shared: [] });
  });

  test('an SOS without contacts opens the share sheet', async () => {
    const app = await installOn(os);

    await sendSos(app, []);

    expect(app.phone).toMatchObject({ composed: [], shared: [TEXT] });
  });

  test('a share sheet that fails is reported', async () => {
    const app = await installOn(os, { isSharingBroken: true });

    expect(await sendSos(app, [])).toEqual(['shareFailed']);
  });

  test('the dialler opens with 112', async () => {
    const app = await installOn(os);

    await app.dispatch(openEmergencyCall());

    expect(app.phone.opened).toEqual(['tel:112']);
  });
});

test.each([
  ['iOS could not send it', 'ios', { hasSignal: false }],
  ['Android has no SMS app', 'android', { hasSmsApp: false }],
])('a text is reported as failed, and shared instead, when %s', async (_when, os, settings) => {
  const app = await installOn(os, settings);

  expect(await sendSos(app, [HUT])).toEqual(['smsFailed']);
  expect(app.phone.shared).toEqual([TEXT]);
});
