import {
  selectIsSosPinned,
  selectSlots,
  selectThemeId,
  settingsChanged,
  slotChosen,
} from '@/features/settings';
import { DAY_MS } from '@/features/shared';
import { runApp, START_TS } from '@/test/running-app';
import { selectIsPro, selectProEndsTs } from '../entitlement-slice';
import { purchasePlan } from '../services/billing-service';

test.each([
  { outcome: 'lasts through the seventh day', hoursLater: 7 * 24 - 1, isPro: true },
  { outcome: 'ends after a week', hoursLater: 7 * 24, isPro: false },
  { outcome: 'ends when the clock is set back', hoursLater: -24, isPro: false },
])('offline, cached Pro $outcome', async ({ hoursLater, isPro }) => {
  const app = await runApp({ isPro: true });

  await app.relaunch({ hoursLater });

  expect(app.select(selectIsPro)).toBe(isPro);
});

test('cached Pro outlasts its expiry date while billing cannot be reached', async () => {
  const app = await runApp({ isPro: true, isOnline: true });
  await app.relaunch({ hoursLater: 29 * 24 });

  app.phone.isOnline = false;
  await app.relaunch({ hoursLater: 3 * 24 });

  expect(app.select(selectIsPro)).toBe(true);
});

test('billing’s answer ends Pro as soon as the connection returns', async () => {
  const app = await runApp({ isPro: true });
  await app.adapters.billing.lapse();

  await app.reconnect();

  expect(app.select(selectIsPro)).toBe(false);
});

test.each([
  { outcome: 'is not announced at first', hoursLater: 5 * 24 - 1, endsTs: null },
  { outcome: 'is announced two days ahead', hoursLater: 5 * 24, endsTs: START_TS + 7 * DAY_MS },
])('offline, the end of Pro $outcome', async ({ hoursLater, endsTs }) => {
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
