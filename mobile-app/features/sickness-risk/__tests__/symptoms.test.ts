import { evenings, glance, trek } from '@/test/trekking-app';
import { selectChecks } from '../risk-selectors';
import { selectRiskTexts } from '../risk-texts';
import { checkSymptoms, deleteCheck } from '../services/symptom-service';
import { NO_SYMPTOMS, RED_FLAGS, verdictOn } from '../utils/symptoms';

const having = (symptoms) => ({ ...NO_SYMPTOMS, ...symptoms });

test.each(RED_FLAGS)('the red flag %s alone means go down', (flag) => {
  expect(verdictOn(having({ [flag]: true }))).toBe('goDown');
});

test.each([
  ['one severe symptom means go down', { stomach: 3 }, undefined, 'goDown'],
  [
    'a total of 6 means go no higher',
    { headache: 2, stomach: 2, tiredness: 2 },
    undefined,
    'goNoHigher',
  ],
  [
    'a first total of 5 means sleep no higher',
    { headache: 2, stomach: 2, tiredness: 1 },
    undefined,
    'sleepNoHigher',
  ],
  [
    'a total of 3 that has got worse means go no higher',
    { headache: 2, dizziness: 1 },
    { headache: 2 },
    'goNoHigher',
  ],
  [
    'a total of 3 that is no worse means sleep no higher',
    { headache: 2, dizziness: 1 },
    { headache: 1, stomach: 2 },
    'sleepNoHigher',
  ],
  [
    'a total of 2 that has got worse means sleep no higher',
    { headache: 2 },
    { headache: 1 },
    'sleepNoHigher',
  ],
  ['any symptom counts, even without a headache', { tiredness: 1 }, undefined, 'sleepNoHigher'],
  ['no symptom is no all-clear', {}, undefined, 'noneYet'],
])('%s', (_title, symptoms, before, verdict) => {
  expect(verdictOn(having(symptoms), before && having(before))).toBe(verdict);
});

describe('a check at 3,300 m, after a night at 3,000 m,', () => {
  async function report(symptoms) {
    const app = await trek([...evenings(2600, 3000), '3 12:00 3300']);
    await app.dispatch(checkSymptoms(having(symptoms)));
    return app;
  }
  const sentence = (app) => app.select(selectRiskTexts).sentence;

  test('is stored at once, with its time and altitude', async () => {
    const app = await report({ headache: 1 });

    expect(await app.rows('symptomChecks')).toMatchObject([
      { ts: app.phone.now, altitudeM: expect.closeTo(3300, 0), headache: 1 },
    ]);
  });

  test('lowers tonight’s limit to last night', async () => {
    expect((await report({ headache: 1 })).shown().night.limitM).toBeNear(3000, 1);
  });

  test('lowers tonight’s limit further on the way down', async () => {
    const app = await report({ headache: 1 });

    await glance(app, '3 15:00 2700');

    expect(app.shown().night.limitM).toBeNear(2700, 1);
  });

  test('leads the card even on low ground', async () => {
    const app = await report({ isUnsteady: true });

    await glance(app, '3 17:00 2000');

    expect(sentence(app)).toBe('Go down now, with someone, and call for help.');
  });

  test('stands the next day, and asks for a new check', async () => {
    const app = await report({ headache: 1 });

    await glance(app, '4 07:00 3300');

    expect(app.select(selectRiskTexts)).toMatchObject({
      sentence: 'Sleep no higher until your symptoms have gone.',
      reminder: 'Check your symptoms again. The last check was 19 h ago.',
    });
  });

  test('ends with a night below 2,500 m', async () => {
    const app = await report({ headache: 1 });

    await glance(app, '3 19:00 2000');
    await glance(app, '4 07:00 2000');

    expect(sentence(app)).toBeNull();
  });

  test('ends with a check that finds nothing', async () => {
    const app = await report({ headache: 1 });

    await app.dispatch(checkSymptoms(NO_SYMPTOMS));

    expect(sentence(app)).toBe('Tonight, sleep no higher than 3,500 m.');
  });

  test('with danger signs that have since cleared gives no leave to climb', async () => {
    const app = await report({ isConfused: true });

    await app.dispatch(checkSymptoms(NO_SYMPTOMS));

    expect(sentence(app)).toBe('Do not go up again before you have seen a doctor.');
  });

  test('leaves no trace once it is deleted', async () => {
    const app = await report({ isConfused: true });

    await app.dispatch(deleteCheck(app.select(selectChecks)[0].id));
    await glance(app, '3 13:00 3300');

    expect(sentence(app)).toBe('Tonight, sleep no higher than 3,500 m.');
  });
});
