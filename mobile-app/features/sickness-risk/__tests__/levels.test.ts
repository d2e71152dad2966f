import { profileChanged } from '@/features/settings';
import { runApp } from '@/test/running-app';
import { selectRiskTexts } from '../risk-texts';
import { enterLastNight } from '../services/night-service';
import { assessRisk } from '../utils/risk';

test.each([
  ['below 2,500 m is None, whatever the ascent', 2499, 2400, 'none'],
  ['Low begins at 2,500 m', 2500, 0, 'low'],
  ['Low begins where the screen rounds to 2,500 m', 2499.6, 0, 'low'],
  ['Low lasts to just under 3,500 m', 3499, 0, 'low'],
  ['Moderate begins at 3,500 m', 3500, 0, 'moderate'],
  ['5,000 m is still Moderate', 5000, 0, 'moderate'],
  ['above 5,000 m is High', 5001, 0, 'high'],
  ['over 500 m up is Moderate above 3,000 m', 3001, 501, 'moderate'],
  ['the 500 m rule does not apply at 3,000 m', 3000, 501, 'low'],
  ['just 500 m up raises nothing', 3001, 500, 'low'],
  ['over 1,000 m up is High', 2500, 1001, 'high'],
  ['just 1,000 m up is not High', 2500, 1000, 'low'],
])('%s', (_title, altitudeM, ascentM, level) => {
  expect(assessRisk(altitudeM, ascentM, null).level).toBe(level);
});

test.each([
  ['past sickness adds a step from 1,500 m', 1500, true, null, 'low'],
  ['past sickness adds nothing lower down', 1499, true, null, 'none'],
  ['there is no step above High', 6000, true, null, 'high'],
  ['being acclimatised to 500 m lower takes a step off', 4000, false, 3500, 'low'],
  ['being acclimatised to 500 m higher takes a step off', 4000, false, 4500, 'low'],
  ['being acclimatised any further off does not', 4000, false, 3499, 'moderate'],
  ['High with both steps stays High', 5500, true, 5500, 'high'],
])('%s', (_title, altitudeM, priorAMS, acclimatizedAltM, level) => {
  expect(assessRisk(altitudeM, 0, { priorAMS, acclimatizedAltM }).level).toBe(level);
});

describe('the reason', () => {
  async function runAt3200(lastNightM, options) {
    const app = await runApp({ altitudeM: 3200, ...options });
    await app.pass({ seconds: 1 });
    await app.dispatch(enterLastNight(lastNightM));
    return app;
  }

  test.each([
    ['is the ascent where that gives the level', 2080, 'Up 1,120 m in 24 h'],
    ['is the altitude otherwise', 3200, 'Above 2,500 m'],
  ])('%s', async (_title, lastNightM, reason) => {
    expect((await runAt3200(lastNightM)).select(selectRiskTexts).reason).toBe(reason);
  });

  test.each([
    ['names past sickness with Pro', true, 'Above 2,500 m, raised for past altitude sickness'],
    ['leaves the profile out without Pro', false, 'Above 2,500 m'],
  ])('%s', async (_title, isPro, reason) => {
    const app = await runAt3200(3200, { isPro });

    await app.dispatch(profileChanged({ priorAMS: true }));

    expect(app.select(selectRiskTexts).reason).toBe(reason);
  });
});
