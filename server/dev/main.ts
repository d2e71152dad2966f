import cors from '@fastify/cors';
import { buildApp } from '../src/app';
import { runCommand } from '../src/run-command';
import { DEFAULT_PORT, DEFAULT_REQUESTS_PER_MINUTE } from '../src/settings';
import { createStandInSources } from './stand-in-sources';

// Every interface, so that a phone on the same network reaches the server.
const host = process.env.HOST ?? '0.0.0.0';
const port = Number(process.env.PORT ?? DEFAULT_PORT);

/** The app's simulator moves its clock, and says in each request how far. The weather follows. */
let clockAheadMs = 0;
const now = () => Date.now() + clockAheadMs;

await runCommand('The dev server cannot start', async () => {
  const app = await buildApp(createStandInSources(now), {
    requestsPerMinute: DEFAULT_REQUESTS_PER_MINUTE,
    logger: { level: 'error' },
  });
  // Only the browser preview needs it: a phone app has no origin.
  await app.register(cors);
  app.addHook<{ Querystring: { clockAheadMs?: string } }>('onRequest', ({ query }, _, done) => {
    clockAheadMs = Number(query.clockAheadMs ?? 0);
    done();
  });

  const address = await app.listen({ host, port });
  console.log(`Hypso's dev server, with made-up weather: ${address}`);
});
