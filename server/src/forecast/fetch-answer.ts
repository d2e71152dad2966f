import { z } from 'zod';
import { ApiError } from '../http/api-error';

/** Every answer is validated, because Open-Meteo streams: a late failure still has status 200. */
export async function fetchAnswer<Answer>(
  url: URL,
  schema: z.ZodType<Answer>,
  timeoutMs: number,
): Promise<Answer> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { signal });
    // Read even a refusal to its end, which frees the connection.
    const body = await response.text();
    if (!response.ok) throw failure(`answered with status ${response.status}`);
    return schema.parse(JSON.parse(body));
  } catch (error) {
    // The original errors can quote the URL or the answer, so none is passed on to be logged.
    if (error instanceof ApiError) throw error;
    if (signal.aborted) throw new ApiError('forecast_timeout', 'The forecast server is too slow.');
    if (error instanceof SyntaxError) throw failure('sent broken JSON');
    if (error instanceof z.ZodError) throw failure(`sent an unexpected ${firstBadField(error)}`);
    throw failure('could not be reached');
  }
}

function failure(what: string): ApiError {
  return new ApiError('forecast_failed', `The forecast server ${what}.`);
}

function firstBadField({ issues }: z.ZodError): string {
  return ['answer', ...(issues[0]?.path ?? [])].join('.');
}
