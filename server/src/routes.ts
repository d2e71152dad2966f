import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { createGlowService, glowQuerySchema } from './glow/glow-service';
import { ApiError } from './http/api-error';
import type { Sources } from './sources';
import { describeIssues } from './validation';
import { createWeatherService, weatherQuerySchema } from './weather/weather-service';

const JSON_TYPE = 'application/json; charset=utf-8';

export function addRoutes(app: FastifyInstance, sources: Sources): void {
  const getWeatherJson = createWeatherService(sources);
  const getGlowJson = createGlowService(sources);

  app.get('/health', { config: { rateLimit: false } }, () => ({ status: 'ok' }));

  app.get('/weather', ({ query }, reply) => {
    reply.type(JSON_TYPE);
    return getWeatherJson(parseQuery(weatherQuerySchema, query));
  });

  app.get('/glow', ({ query }, reply) => {
    reply.type(JSON_TYPE);
    return getGlowJson(parseQuery(glowQuerySchema, query));
  });
}

function parseQuery<Query>(schema: z.ZodType<Query>, query: unknown): Query {
  const parsed = schema.safeParse(query);
  if (!parsed.success) throw new ApiError('bad_request', describeIssues(parsed.error));
  return parsed.data;
}
