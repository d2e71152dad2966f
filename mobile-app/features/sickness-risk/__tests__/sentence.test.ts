import { AMERICAN } from '@/test/locales';
import { evenings, trek } from '@/test/trekking-app';
import { selectAdvice } from '../advice-texts';
import { selectDaySoFarText, selectRiskTexts } from '../risk-texts';

const KILIMANJARO = evenings(900, 2720, 3720, 4720);

test.each([
  ['low ground needs no sentence', evenings(500, 2400), null],
  [
    'above the limit by day: come back',
    ['1 19:00 1600', '2 11:00 3100'],
    'Come back below 2,800 m to sleep.',
  ],
  [
    'one step too high late in the day: or else rest',
    evenings(2610, 3440),
    'Come back below 3,110 m to sleep. If you cannot, make tomorrow a rest day.',
  ],
  [
    'too high twice running: no rest day makes up for it',
    KILIMANJARO,
    'Come back below 3,720 m to sleep.',
  ],
  ['a fresh install asks before it advises', ['1 14:00 4000'], 'Where did you sleep last night?'],
  [
    'an assumed night within the limit is asked about',
    ['1 14:00 2600', '2 14:00 2900'],
    'Where did you sleep last night?',
  ],
  [
    'well below last night',
    [...KILIMANJARO, '5 07:00 5895', '5 17:00 3720'],
    'You are well below last night. Going down helps.',
  ],
  [
    'on low ground after a high night',
    [...evenings(2700), '2 07:00 2700', '2 15:00 900'],
    'You are well below last night. Going down helps.',
  ],
  [
    'the morning after a flight up',
    [...evenings(150, 3400), '3 07:00 3400'],
    'You came up fast. Sleep no higher than last night, and lower if you can.',
  ],
  [
    'a first recorded night is not called fast',
    ['1 19:00 3640', '2 07:00 3640'],
    'If you are new to this height, sleep no higher than last night, and lower if you can.',
  ],
  [
    'a week at one height',
    evenings(...Array(8).fill(3640)),
    'You have slept at this height for a week.',
  ],
  [
    'after three rising nights',
    [...evenings(2700, 3150, 3600, 4050), '5 07:00 4050'],
    'Time for a rest day. Tonight, sleep no higher than 4,050 m.',
  ],
  [
    'a little over the limit names no height below the user',
    evenings(2700, 3250),
    'You are at tonight’s limit. Sleep no higher than this.',
  ],
  ['within the limit', ['1 19:00 2700', '2 07:00 2700'], 'Tonight, sleep no higher than 3,200 m.'],
])('%s', async (_title, glances, sentence) => {
  expect((await trek(glances)).select(selectRiskTexts).sentence).toBe(sentence);
});

test('advice in feet is rounded to 100 ft', async () => {
  const app = await trek(['1 19:00 1600', '2 11:00 3100'], { locale: AMERICAN });

  expect(app.select(selectRiskTexts).sentence).toBe('Come back below 9,200 ft to sleep.');
});

test('a limit that rests on an assumed night says so', async () => {
  const app = await trek(['1 19:00 1600', '2 13:00 3090', '3 10:30 3880']);

  expect(app.select(selectRiskTexts).assumption).toBe('Assumes a night at 3,090 m.');
});

test('the advice on a summit is about getting down, not settling in', async () => {
  const app = await trek([...KILIMANJARO, '5 07:00 5895']);

  const advice = app.select(selectAdvice).join(' ');

  expect(advice).toMatch(/leave time to get down/);
  expect(advice).not.toMatch(/first two days/);
});

test.each([
  ['is not told before the first night', ['1 14:00 3000'], null],
  ['is the height above last night', ['1 19:00 2610', '2 14:00 3440'], '830 m above last night'],
  ['is level within a glance’s error', ['1 19:00 2610', '2 07:00 2620'], 'Level with last night'],
  [
    'says when last night is assumed',
    ['1 12:00 2610', '2 14:00 3440'],
    '830 m above last night (assumed)',
  ],
])('the day so far %s', async (_title, glances, text) => {
  expect((await trek(glances)).select(selectDaySoFarText)).toBe(text);
});
