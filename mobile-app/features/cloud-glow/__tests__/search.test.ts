import { glowAnswer } from '@/test/fakes/backend';
import { runApp } from '@/test/running-app';
import { selectLastGlow, selectSearch } from '../glow-slice';
import { searchGlow } from '../services/glow-service';

const shown = (app) => [
  app.select(selectSearch).status,
  app.select(selectLastGlow).forecast.destination,
];

test.each([
  ['an unknown place', { status: 404, data: { error: 'unknown_place' } }, 'unknownPlace'],
  ['a proxy’s 404', { status: 404, data: 'Not found' }, 'failed'],
  ['a server error', { status: 502, data: {} }, 'failed'],
  ['a hotel’s login page', { status: 200, data: '<html>Log in</html>' }, 'failed'],
])('%s keeps the last result', async (_name, response, status) => {
  const app = await runApp({ isOnline: true });
  await app.dispatch(searchGlow('Rigi'));
  app.backend.answer = async () => response;

  await app.dispatch(searchGlow('Nowhere'));

  expect(shown(app)).toEqual([status, 'Rigi']);
});

test('a slow answer does not replace a newer one', async () => {
  const app = await runApp({ isOnline: true });
  let answerRigi;
  const rigiIsDue = new Promise((resolve) => (answerRigi = resolve));
  app.backend.answer = async ({ params }) => {
    if (params.q === 'Rigi') await rigiIsDue;
    return { status: 200, data: glowAnswer(params.q, app.phone.now) };
  };

  const slowSearch = app.dispatch(searchGlow('Rigi'));
  await app.dispatch(searchGlow('Pilatus'));
  answerRigi();
  await slowSearch;

  expect(shown(app)).toEqual(['found', 'Pilatus']);
});

test('a blank search asks for nothing', async () => {
  const app = await runApp({ isOnline: true });

  await app.dispatch(searchGlow('  '));

  expect(app.backend.requests).toEqual([]);
});
