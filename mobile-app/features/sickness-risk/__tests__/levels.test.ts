import { profileChanged } from '@/features/settings';
import { runApp } from '@/test/running-app';
import { selectRiskTexts } from '../risk-texts';
import { answerYesterday } from '../services/risk-service';
import { assessRisk } from '../utils/risk';

test.each([
  [2499, 'none'],
  [2500, 'low'],
  [3499, 'low'],
  [3500, 'moderate'],
  [5000, 'moderate'],
  [5001, 'high'],
])('a rest day at %d m is %s', (altitudeM, level) => {
  expect(assessRisk(altitudeM, 0, null).level).toBe(level);
});

test.each([
  [2400, 2499, 'none'],
  [501, 3000, 'low'],
  [500, 3001, 'low'],
  [501, 3001, 'moderate'],
  [1000, 2500, 'low'],
  [1001, 2500, 'high'],
])('going up %d m to %d m is %s', (ascentM, altitudeM, level) => {
  expect(assessRisk(altitudeM, ascentM, null).level).toBe(level);
});

test.each([
  [1499, 'none'],
  [1500, 'low'],
  [3500, 'high'],
  [6000, 'high'],
])('with past sickness, %d m is %s', (altitudeM, level) => {
  expect(assessRisk(altitudeM, 0, { priorAMS: true, acclimatizedAltM: null }).level).toBe(level);
});

test.each([
  [3499, 'moderate'],
  [3500, 'low'],
  [4500, 'low'],
  [4501, 'moderate'],
])('acclimatised to %d m, 4,000 m is %s', (acclimatizedAltM, level) => {
  expect(assessRisk(4000, 0, { priorAMS: false, acclimatizedAltM }).level).toBe(level);
});

test('High with both profile steps stays High', () => {
  expect(assessRisk(5500, 0, { priorAMS: true, acclimatizedAltM: 5500 }).level).toBe('high');
});

describe('the reason', () => {
  async function runAt3200(options) {
    const app = await runApp({ altitudeM: 3200, ...options });
    await app.pass({ seconds: 1 });
    return app;
  }

  test('says when the level rests on an assumption', async () => {
    expect((await runAt3200()).select(selectRiskTexts)).toMatchObject({
      name: 'High',
      reason: 'Assumes 3,200 m up in 24 h',
    });
  });

  test('says when a Low rests on the altitude of a week ago', async () => {
    const app = await runAt3200();
    await app.pass({ seconds: 5 });

    await app.relaunch({ hoursLater: 7 * 24 });
    await app.pass({ seconds: 1 });

    expect(app.select(selectRiskTexts)).toMatchObject({
      reason: 'Above 2,500 m, assuming 0 m up in 24 h',
      restsOnAssumption: true,
    });
  });

  test.each([
    [2080, 'Up 1,120 m in 24 h'],
    [null, 'Above 2,500 m'],
  ])('after an answer of %p is "%s"', async (answer, reason) => {
    const app = await runAt3200();

    await app.dispatch(answerYesterday(answer));

    expect(app.select(selectRiskTexts).reason).toBe(reason);
  });

  test.each([
    [true, 'Above 2,500 m, raised for past altitude sickness'],
    [false, 'Above 2,500 m'],
  ])('with past sickness and Pro %p is "%s"', async (isPro, reason) => {
    const app = await runAt3200({ isPro });
    await app.dispatch(answerYesterday(null));

    await app.dispatch(profileChanged({ priorAMS: true }));

    expect(app.select(selectRiskTexts).reason).toBe(reason);
  });
});
