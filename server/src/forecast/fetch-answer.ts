import { z } from 'zod';
import { ApiError } from '../http/api-error';

/** The largest real answer, a week of air columns, is under a tenth of this. */
const MAX_ANSWER_MB = 1;
const BYTES_PER_MB = 1_000_000;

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
    const body = await readBody(response);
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

/** Counts the bytes as they are unpacked, since a streamed or zipped answer does not tell its size. */
async function readBody(response: Response): Promise<string> {
  const body: AsyncIterable<Uint8Array> | null = response.body;
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_ANSWER_MB * BYTES_PER_MB) throw failure(`sent over ${MAX_ANSWER_MB} MB`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function failure(what: string): ApiError {
  return new ApiError('forecast_failed', `The forecast server ${what}.`);
}

function firstBadField({ issues }: z.ZodError): string {
  return ['answer', ...(issues[0]?.path ?? [])].join('.');
}
