import { evenings, glance, trek } from '@/test/trekking-app';
import { selectChecks } from '../risk-selectors';
import { selectRiskTexts } from '../risk-texts';
import { checkSymptoms, deleteCheck } from '../services/symptom-service';
import { judgeChecks, NO_SYMPTOMS, RED_FLAGS } from '../utils/symptoms';

const having = (symptoms) => ({ ...NO_SYMPTOMS, ...symptoms });

/** The verdict on the last of these checks, which are at one time and height unless they say otherwise. */
const verdictAfter = (...checks) =>
  judgeChecks(checks.map((check) => having({ ts: 0, altitudeM: 4000, ...check }))).at(-1).verdict;

test.each(RED_FLAGS)('the red flag %s alone means go down', (flag) => {
  expect(verdictAfter({ [flag]: true })).toBe('goDown');
});

const THREE = { headache: 2, dizziness: 1 };

test.each([
  ['one severe symptom means go down', [{ stomach: 3 }], 'goDown'],
  ['a total of 6 means go no higher', [{ headache: 2, stomach: 2, tiredness: 2 }], 'goNoHigher'],
  ['a first total of 5 means sleep no higher', [{ ...THREE, stomach: 2 }], 'sleepNoHigher'],
  [
    'a total of 3 that got worse on a climb means go no higher',
    [{ headache: 2, altitudeM: 3600 }, THREE],
    'goNoHigher',
  ],
  ['a total of 3 that got worse at rest means going down', [{ headache: 2 }, THREE], 'worseAtRest'],
  ['an unchanged total does not soften the advice', [{}, THREE, THREE], 'goNoHigher'],
  [
    'a total of 3 that is better means sleep no higher',
    [{ ...THREE, stomach: 2 }, THREE],
    'sleepNoHigher',
  ],
  [
    'a total of 2 that got worse means sleep no higher',
    [{ headache: 1 }, { headache: 2 }],
    'sleepNoHigher',
  ],
  ['any symptom counts, even without a headache', [{ tiredness: 1 }], 'sleepNoHigher'],
  ['no symptom is no all-clear', [{}], 'noneYet'],
])('%s', (_title, checks, verdict) => {
  expect(verdictAfter(...checks)).toBe(verdict);
});

test('with symptoms after a night at sea level, the limit is 2,500 m', async () => {
  const app = await trek(evenings(10, 3400));

  await app.dispatch(checkSymptoms(having({ headache: 1 })));

  expect(app.shown().night.limitM).toBe(2500);
});

test('danger signs stand through a night that is below 2,500 m but no lower', async () => {
  const app = await trek(['1 22:00 2450']);
  await app.dispatch(checkSymptoms(having({ hasWetCough: true })));

  await glance(app, '2 05:00 2450');

  expect(app.select(selectRiskTexts).isEmergency).toBe(true);
});

test('symptoms stand through a night that is only assumed from the valley before', async () => {
  const app = await trek(['1 09:00 1800'], { barometerAccess: 'missing' });
  await app.relaunch({ hoursLater: 13 });
  await app.dispatch(checkSymptoms(having({ hasWetCough: true })));

  await app.relaunch({ hoursLater: 7 });

  expect(app.select(selectRiskTexts).isEmergency).toBe(true);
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

  test('does not read as leave to sleep up here', async () => {
    expect(sentence(await report({ headache: 1 }))).toBe(
      'With symptoms, go no higher. Come back below 3,000 m to sleep.',
    );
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

  test('with danger signs that have since eased gives no leave to climb', async () => {
    const app = await report({ isConfused: true });

    await app.dispatch(checkSymptoms(having({ headache: 1 })));

    expect(sentence(app)).toBe(
      'After danger signs, get down and see a doctor before you go up again.',
    );
  });

  test('leaves no trace once it is deleted', async () => {
    const app = await report({ isConfused: true });

    await app.dispatch(deleteCheck(app.select(selectChecks)[0].id));
    await glance(app, '3 13:00 3300');

    expect(sentence(app)).toBe('Tonight, sleep no higher than 3,500 m.');
  });
});
