import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createAnswerCache } from '../src/http/answer-cache';

const cacheOfOne = () => createAnswerCache(1, () => 1000);
const load = (version) => () => setImmediate({ answer: { version }, expiresAtMs: 2000 });

test('forgets the oldest entry when it is full', async () => {
  const cached = cacheOfOne();
  await cached('a', load(1));
  await cached('b', load(1));

  assert.deepEqual(await cached('a', load(2)), '{"version":2}');
});

test('answers a load that was pushed out while it ran', async () => {
  const cached = cacheOfOne();

  const answers = await Promise.all([cached('a', load(1)), cached('b', load(2))]);

  assert.deepEqual(answers, ['{"version":1}', '{"version":2}']);
});

test('does not keep a failure', async () => {
  const cached = cacheOfOne();
  await assert.rejects(
    cached('a', () => Promise.reject(new Error('down'))),
    /down/,
  );

  assert.deepEqual(await cached('a', load(2)), '{"version":2}');
});

test('calls that find an expired answer share one new load', async () => {
  const cached = createAnswerCache(1, () => 3000);
  await cached('a', load(1));

  const answers = await Promise.all([cached('a', load(2)), cached('a', load(3))]);

  assert.deepEqual(answers, ['{"version":2}', '{"version":2}']);
});
