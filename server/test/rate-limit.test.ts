import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApp } from './support/app';

const forwardedFor = (address) => ({ headers: { 'x-forwarded-for': address } });

test('answers 429 over the limit, which both routes share', async () => {
  const { get } = await startApp({ requestsPerMinute: 1 });
  await get('/glow?q=Rigi');

  const response = await get('/weather?lat=46&lon=8');

  assert.deepEqual([response.statusCode, response.json().error], [429, 'rate_limited']);
  assert.ok(Number(response.headers['retry-after']) > 0);
});

test('never limits health checks', async () => {
  const { get } = await startApp({ requestsPerMinute: 1 });
  await get('/health');

  assert.deepEqual((await get('/health')).json(), { status: 'ok' });
});

test('counts each client behind a trusted proxy on its own', async () => {
  const { get } = await startApp({ requestsPerMinute: 1, trustedProxies: 'loopback' });
  await get('/glow?q=Rigi', forwardedFor('192.0.2.1'));

  assert.equal((await get('/glow?q=Rigi', forwardedFor('192.0.2.2'))).statusCode, 200);
});

test('believes no forwarded address by default', async () => {
  const { get } = await startApp({ requestsPerMinute: 1 });
  await get('/glow?q=Rigi', forwardedFor('192.0.2.1'));

  assert.equal((await get('/glow?q=Rigi', forwardedFor('192.0.2.2'))).statusCode, 429);
});
