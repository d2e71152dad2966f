import { glowAnswer } from '@/test/fakes/backend';
import { runApp } from '@/test/running-app';
import { selectLastGlow, selectSearch } from '../glow-slice';
import { refreshGlow, searchGlow } from '../services/glow-service';

const shown = (app) => [
  app.select(selectSearch).failure,
  app.select(selectLastGlow).forecast.destination,
];

test.each([
  ['an unknown place', { status: 404, data: { error: 'unknown_place' } }, 'unknownPlace'],
  ['a proxy’s 404', { status: 404, data: 'Not found' }, 'noAnswer'],
  ['a server error', { status: 502, data: {} }, 'noAnswer'],
  ['a hotel’s login page', { status: 200, data: '<html>Log in</html>' }, 'noAnswer'],
])('%s keeps the last result', async (_name, response, failure) => {
  const app = await runApp({ isOnline: true });
  await app.dispatch(searchGlow('Rigi'));
  app.backend.answer = async () => response;

  await app.dispatch(searchGlow('Nowhere'));

  expect(shown(app)).toEqual([failure, 'Rigi']);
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

  expect(shown(app)).toEqual([null, 'Pilatus']);
});

test('a blank search asks for nothing', async () => {
  const app = await runApp({ isOnline: true });

  await app.dispatch(searchGlow('  '));

  expect(app.backend.requests).toEqual([]);
});

describe('after a search that got no answer', () => {
  async function failToFindRigi() {
    const app = await runApp({ isOnline: false });
    await app.dispatch(searchGlow('Rigi'));
    return app;
  }

  test('the failure stands while it is tried again', async () => {
    const app = await failToFindRigi();

    app.dispatch(refreshGlow());

    expect(app.select(selectSearch)).toMatchObject({ isPending: true, failure: 'noAnswer' });
  });

  test('another search starts without that failure', async () => {
    const app = await failToFindRigi();

    void app.dispatch(searchGlow('Pilatus'));

    expect(app.select(selectSearch)).toMatchObject({ isPending: true, failure: null });
  });
});
