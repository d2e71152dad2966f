import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { startApp } from './support/app';

test('a silent connection holds a shutdown up for 7 s at most', { timeout: 5000 }, async (t) => {
  const { app } = await startApp();
  await app.listen({ host: '127.0.0.1', port: 0 });
  const silent = connect(app.server.address().port, '127.0.0.1');
  t.after(() => silent.destroy());
  await once(app.server, 'connection');
  t.mock.timers.enable({ apis: ['setTimeout'] });

  const closing = app.close();
  while (app.server.listening) await setImmediate();
  t.mock.timers.tick(7000);
  await closing;

  assert.equal(await text(silent), '');
});
