import { SWISS } from '@/dev/headless/phone';
import { glowAnswer, glowDay } from '@/test/fakes/backend';
import format1 from '@/test/fixtures/format-1/key-values.json';
import { runApp } from '@/test/running-app';
import { selectForecastText } from '../glow-texts';
import { searchGlow } from '../services/glow-service';

const june = (dayAndTime) => Date.parse(`2027-06-${dayAndTime}+02:00`);

const BEST_IN_THE_MORNING = glowDay(1, { sea: 90, sunrise: 80, sunset: 40 });

/** The week from 1 June, as it reads at that time. `firstDays` replace the fake's own. */
async function readAt(dayAndTime, firstDays = [], locale = SWISS) {
  const app = await runApp({ isOnline: true, now: june(dayAndTime), locale });
  const week = glowAnswer('Rigi', june('01T04:00'));
  const days = [...firstDays, ...week.days.slice(firstDays.length)];
  app.backend.answer = async () => ({ status: 200, data: { ...week, days } });

  await app.dispatch(searchGlow('Rigi'));
  return app.select(selectForecastText);
}

test('names the country in words', async () => {
  expect((await readAt('01T04:00')).place).toBe('SZ, Switzerland · 1,798 m');
});

describe('today’s card', () => {
  test.each([
    ['points to the morning before dawn', '04:00', 'Best: sea of clouds at 05:35'],
    ['keeps a sight that is going on', '06:00', 'Still to come: sea of clouds at 05:35'],
    ['points to the sunset in the afternoon', '13:38', 'Still to come: sunset glow at 21:14'],
    ['points nowhere after dark', '23:00', 'The best time has passed'],
  ])('%s', async (_rule, time, advice) => {
    const { daysAhead } = await readAt(`01T${time}`, [BEST_IN_THE_MORNING]);

    expect(daysAhead[0]).toMatchObject({ tag: 'Today', advice });
  });

  test('explains the sight that it points to', async () => {
    const { daysAhead } = await readAt('01T13:38', [BEST_IN_THE_MORNING]);

    expect(daysAhead[0].reason).toBe('Why the sunset scores 40.');
  });

  test('marks the morning’s chances as over', async () => {
    const { daysAhead } = await readAt('01T13:38');

    expect(daysAhead[0].chances.map(({ isOver }) => isOver)).toEqual([true, true, false]);
  });

  test('does not point to a sunset that has no chance', async () => {
    const { daysAhead } = await readAt('01T13:38', [glowDay(1, { sea: 90, sunset: 0 })]);

    expect(daysAhead[0].advice).toBe('No good time is left');
  });

  test('says why a day without data has no time', async () => {
    const blank = glowDay(1, { sea: null, sunrise: null, sunset: null });

    const { daysAhead } = await readAt('01T13:38', [blank]);

    expect(daysAhead[0]).toMatchObject({ advice: 'No best time', reason: blank.summary });
  });

  test('goes by the destination’s clock and calendar, not the phone’s', async () => {
    const inHawaii = JSON.parse(JSON.stringify(glowDay(1)).replaceAll('+02:00', '-10:00'));

    const { daysAhead } = await readAt('02T03:00', [inHawaii]);

    expect(daysAhead[0]).toMatchObject({
      title: 'Tuesday 1 June',
      advice: 'Still to come: sunset glow at 21:14',
    });
  });
});

describe('the week’s best moment', () => {
  test('is its likeliest sight', async () => {
    expect((await readAt('01T04:00', [BEST_IN_THE_MORNING])).bestMoment).toMatchObject({
      name: 'Sea of clouds',
      pct: 90,
      when: 'Tuesday 1 June at 05:35',
    });
  });

  test('is never one that is over', async () => {
    const { bestMoment } = await readAt('01T13:38', [BEST_IN_THE_MORNING]);

    expect(bestMoment.when).toBe('Monday 7 June at 21:14');
  });

  test('is left out of a week with no chance', async () => {
    const noChance = { sea: 0, sunrise: 0, sunset: 0 };
    const wetWeek = [1, 2, 3, 4, 5, 6, 7].map((day) => glowDay(day, noChance));

    expect((await readAt('01T04:00', wetWeek)).bestMoment).toBeNull();
  });
});

test('times follow a 12 hour clock', async () => {
  const locale = { ...SWISS, uses24HourClock: false };

  const { bestMoment, daysAhead } = await readAt('01T04:00', [], locale);

  expect(bestMoment.when).toBe('Monday 7 June at 9:14 PM');
  expect(daysAhead[0].advice).toBe('Best: sunset glow at 9:14 PM');
});

test('a forecast saved in format 1 reads by its best times', async () => {
  const values = new Map([['hypso.glow', JSON.stringify(format1['hypso.glow'])]]);

  const app = await runApp({ values, now: june('04T13:38') });

  expect(app.select(selectForecastText)).toMatchObject({
    place: 'SZ, CH · 1,798 m',
    bestMoment: { pct: 72, when: 'Monday 7 June at 05:40' },
    pastDays: { length: 3 },
  });
});
