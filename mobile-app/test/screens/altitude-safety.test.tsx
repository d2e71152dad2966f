import { screen } from '@testing-library/react-native';
import { go, openApp, press, reopen, type } from '../rendered-app';

async function openAt3200() {
  const app = await openApp({ altitudeM: 3200 });
  await press(/^Altitude sickness risk/);
  return app;
}

describe('last night', () => {
  test.each([
    ['Here, at 3,200 m', 'Low. Above 2,500 m'],
    ['I live this high', 'Low. Above 2,500 m'],
    ['On low ground', 'High. Up 3,200 m in 24 h'],
  ])('is answered in one tap with "%s", and not asked about again', async (answer, level) => {
    await openAt3200();

    await go('Say where you slept', answer);

    expect(screen.getByLabelText(`Risk level: ${level}`)).toBeVisible();
    expect(screen.queryByText('Say where you slept')).toBeNull();
  });

  test('can be typed', async () => {
    await openAt3200();
    await go('Say where you slept', 'Type an altitude');

    await type('Altitude (m)', '2 600');
    await press('Use this altitude');

    expect(screen.getByLabelText('Risk level: Moderate. Up 600 m in 24 h')).toBeVisible();
  });

  test('can be confirmed as it was assumed', async () => {
    const app = await openApp({ altitudeM: 2600 });
    await reopen(app, { hoursLater: 24, atM: 3000 });

    await go(/^Altitude sickness risk/, 'Say where you slept', 'At 2,600 m, as assumed');

    expect(screen.getByText('Tonight, sleep no higher than 3,100 m.')).toBeVisible();
  });
});

test('an earlier night can be corrected, which moves tonight’s limit', async () => {
  await openAt3200();
  await go('Say where you slept', 'Here, at 3,200 m');

  await go('Sun 30 May', 'Here, at 3,200 m');

  expect(screen.getByText('Tonight’s limit, 3,700 m')).toBeVisible();
});

describe('the symptom check', () => {
  const MILD_HEADACHE = [
    'Headache: Mild',
    /^Poor appetite.*: None/,
    /^Tiredness.*: None/,
    'Dizziness: None',
  ];

  test('gives no result until each question is answered', async () => {
    await openAt3200();

    await go('Check symptoms', 'Headache: None');

    expect(screen.getByLabelText('See what to do')).toBeDisabled();
  });

  test('needs only a red flag to say go down, name HACE and offer SOS', async () => {
    await openAt3200();

    await go('Check symptoms', 'Unsteady or stumbling', 'What to do now');

    expect(screen.getByText('Go down now, with someone, and call for help.')).toBeVisible();
    expect(screen.getByText(/possible signs of HACE/)).toBeVisible();
    expect(screen.getByLabelText('Start an SOS')).toBeVisible();
  });

  test('appears beside the nights', async () => {
    await openAt3200();

    await go('Check symptoms', ...MILD_HEADACHE, 'See what to do', 'Done');

    expect(screen.getByText('1 Jun 2027, 14:32 · 3,200 m')).toBeVisible();
  });

  test('can be deleted', async () => {
    const app = await openAt3200();
    await go('Check symptoms', ...MILD_HEADACHE, 'See what to do', 'Done');

    await go('Delete this check', 'Delete');

    expect(await app.rows('symptomChecks')).toEqual([]);
  });
});
