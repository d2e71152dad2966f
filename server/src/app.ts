import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';
import { ApiError } from './http/api-error';
import { sendError } from './http/send-error';
import { addRoutes } from './routes';
import type { Sources } from './sources';

interface AppOptions {
  /** For each client address. */
  requestsPerMinute: number;
  /** The proxies whose X-Forwarded-For is believed: addresses or ranges, separated by commas. */
  trustedProxies?: string;
  logger: FastifyServerOptions['logger'];
}

/** Fastify's default is to wait for ever for a request that never finishes arriving. */
const REQUEST_TIMEOUT_MS = 10_000;

/** Longer than a forecast may take, and shorter than the 10 s that Docker waits before a kill. */
const SHUTDOWN_GRACE_MS = 7000;

export async function buildApp(sources: Sources, options: AppOptions) {
  const app = fastify({
    logger: options.logger,
    // Fastify's request lines hold the URL, and with it the user's position or search.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });

  app.addHook('preClose', (done) => {
    endConnections(app.server);
    done();
  });

  await app.register(rateLimit, {
    max: options.requestsPerMinute,
    timeWindow: '1 minute',
    // The app reads none of these, and they cost time on every answer.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_, { after }) =>
      new ApiError('rate_limited', `Too many requests. Try again in ${after}.`),
  });

  addRoutes(app, sources);
  return app;
}

/** A closing server waits for every open connection, so none may stay open for long. */
function endConnections(server: FastifyInstance['server']): void {
  // One that is busy would be kept alive for 72 s after its answer.
  server.keepAliveTimeout = 1;
  // One that never finishes its request would stay for ever, as closing stops Node's timeouts.
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
}
