import { glancesUntilStop, glanceTs } from '../glances';
import { STORIES } from '../stories';

const EVE_OF_SUMMER_TIME = Date.parse('2027-03-27T12:00+01:00');

test('a glance keeps its clock time when summer time begins', () => {
  expect(glanceTs({ day: 2, time: '18:30' }, EVE_OF_SUMMER_TIME)).toBe(
    Date.parse('2027-03-28T18:30+02:00'),
  );
});

describe.each(Object.values(STORIES))('$title', (story) => {
  test('its glances are in order of time', () => {
    const times = story.glances.map((glance) => glanceTs(glance, EVE_OF_SUMMER_TIME));

    expect(times).toEqual(times.toSorted((a, b) => a - b));
  });

  test('it stops at one of its glances', () => {
    const { day, time } = story.stop;

    expect(glancesUntilStop(story).at(-1)).toMatchObject({ day, time });
  });
});
