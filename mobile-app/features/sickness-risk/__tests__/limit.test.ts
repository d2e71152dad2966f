import { evenings, trek } from '@/test/trekking-app';

test.each([
  ['from low ground it is 2,800 m', ['1 20:00 1400', '2 09:00 2860'], 2800],
  [
    'a night earns 500 m more, and a day walk nothing',
    [...evenings(2610, 3000), '3 12:00 3880'],
    3500,
  ],
  [
    'a night over the limit earns only 500 m above that limit',
    [...evenings(2610, 3440), '3 07:00 3440'],
    3610,
  ],
  [
    'a second night there earns the full step',
    [...evenings(2610, 3440, 3440), '4 07:00 3440'],
    3940,
  ],
  ['someone who slept too high may stay', [...evenings(100, 3400), '3 12:00 3400'], 3400],
  [
    'someone who slept too high and came down may not go back',
    [...evenings(100, 4300), '3 10:00 3050', '3 14:00 3900'],
    3300,
  ],
  [
    'three rising nights above 3,000 m call for a rest',
    [...evenings(2700, 3150, 3600, 4050), '5 07:00 4050'],
    4050,
  ],
  [
    'the rest day earns the next step',
    [...evenings(2700, 3150, 3600, 4050, 4050), '6 07:00 4050'],
    4550,
  ],
  [
    'a due rest never raises the limit',
    [...evenings(2700, 3700, 4700, 5700), '5 06:00 5700', '5 12:00 4000'],
    4700,
  ],
  [
    'one low night does not undo a trek',
    [...evenings(2600, 3050, 3400), '4 07:00 3400', '4 19:00 2000', '5 16:00 3400'],
    3900,
  ],
  [
    'a week on low ground does',
    [...evenings(2600, 3050, 3400), '4 07:00 3400', '4 19:00 500', '11 16:00 3400'],
    2800,
  ],
  [
    'weeks with the app closed earn nothing',
    ['1 19:00 3600', '2 07:00 3600', '15 19:00 3600', '16 06:00 3600'],
    3600,
  ],
  [
    'a day with the app closed loses nothing',
    ['1 14:00 2700', '2 14:00 3200', '4 14:00 3600'],
    3700,
  ],
])('%s', async (_title, glances, limitM) => {
  expect((await trek(glances)).shown().night.limitM).toBeNear(limitM, 1);
});
