import {
  selectIsSosPinned,
  selectSlots,
  selectThemeId,
  settingsChanged,
  slotChosen,
} from '@/features/settings';
import { runApp, START_TS } from '@/test/running-app';
import { selectIsPro, selectProEndsTs } from '../entitlement-slice';
import { purchasePlan } from '../services/billing-service';

test.each([
  [7 * 24 - 1, true],
  [7 * 24, false],
  [-24, false],
])('%d h after the store was last reached, Pro is %p', async (hoursLater, isPro) => {
  const app = await runApp({ isPro: true });

  await app.relaunch({ hoursLater });

  expect(app.select(selectIsPro)).toBe(isPro);
});

test('cached Pro outlasts its expiry date while the store cannot be reached', async () => {
  const app = await runApp({ isPro: true, isOnline: true });
  await app.relaunch({ hoursLater: 29 * 24 });

  app.phone.isOnline = false;
  await app.relaunch({ hoursLater: 3 * 24 });

  expect(app.select(selectIsPro)).toBe(true);
});

test('the store’s answer ends Pro as soon as the connection returns', async () => {
  const app = await runApp({ isPro: true });
  await app.adapters.billing.lapse();

  await app.reconnect();

  expect(app.select(selectIsPro)).toBe(false);
});

test.each([
  [5 * 24 - 1, null],
  [5 * 24, START_TS + 7 * 86_400_000],
])('after %d h offline, the announced end is %p', async (hoursLater, endsTs) => {
  const app = await runApp({ isPro: true });

  await app.relaunch({ hoursLater });

  expect(app.select(selectProEndsTs)).toBe(endsTs);
});

describe('a lapse', () => {
  const choices = (app) => [selectThemeId, selectSlots, selectIsSosPinned].map(app.select);

  async function lapse() {
    const app = await runApp({ isPro: true, isOnline: true });
    await app.dispatch(settingsChanged({ themeId: 'forest' }));
    await app.dispatch(slotChosen({ index: 0, kind: 'uv' }));
    await app.lapsePro();
    await app.relaunch();
    return app;
  }

  test('shows the default theme and slots, and unpins SOS', async () => {
    expect(choices(await lapse())).toEqual(['system', ['pressure', 'oxygen'], false]);
  });

  test('keeps the choices for when Pro returns', async () => {
    const app = await lapse();

    await app.dispatch(purchasePlan('pro.yearly'));

    expect(choices(app)).toEqual(['forest', ['uv', 'oxygen'], true]);
  });
});
