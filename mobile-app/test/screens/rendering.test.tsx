import { Text } from 'react-native';
import { go, openApp, settle } from '../rendered-app';

/** Every text that is rendered while the stage passes, whether or not it has changed. */
async function textsRendered(app, stage) {
  const render = jest.spyOn(Text.prototype, 'render');
  await settle(() => app.pass(stage));
  const texts = render.mock.contexts
    .flatMap(({ props }) => props.children)
    .filter((child) => typeof child === 'string');
  render.mockRestore();
  return texts;
}

async function openSettled() {
  const app = await openApp({ altitudeM: 1000 });
  await settle(() => app.pass({ minutes: 30, everyS: 5 }));
  return app;
}

test('a sample that changes no text renders nothing', async () => {
  expect(await textsRendered(await openSettled(), { seconds: 1 })).toEqual([]);
});

test('a step up renders the altitude and the pressure, and nothing else', async () => {
  expect(await textsRendered(await openSettled(), { seconds: 1, upM: 2 })).toEqual([
    '1,002',
    ' m',
    'Pressure',
    '898.5',
    ' hPa',
    'Steady since 14:39',
  ]);
});

test.each([
  { cover: 'another tab', path: ['Settings'] },
  { cover: 'a screen on top', path: ['Tools', 'Hiking', 'Start', 'Past hikes'] },
])('a screen that is hidden by $cover does not render', async ({ path }) => {
  const app = await openSettled();
  await go(...path);

  expect(await textsRendered(app, { seconds: 10, upM: 20 })).toEqual([]);
});

test('nothing renders on a locked phone', async () => {
  const app = await openSettled();
  await go('Tools', 'Hiking', 'Start');
  await settle(() => app.setInFront(false));

  expect(await textsRendered(app, { seconds: 10, upM: 20 })).toEqual([]);
});
