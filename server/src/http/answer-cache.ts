import { LRUCache } from 'lru-cache';

export interface ExpiringAnswer<Answer> {
  answer: Answer;
  expiresAtMs: number;
}

type Load = () => Promise<ExpiringAnswer<object>>;

/** To lru-cache, a lifetime of 0 means for ever. */
const MIN_LIFETIME_MS = 1;

/**
 * Keeps answers as JSON text, because serialising is most of the work of a cached request.
 * Calls for a key that is still loading share that load. A failure is not kept.
 */
export function createAnswerCache(maxEntries: number, now: () => number) {
  const cache = new LRUCache<string, string, Load>({
    max: maxEntries,
    perf: { now },
    ttlResolution: 0,
    // A load that is evicted before it ends must still answer those who wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, { context: load, options }) {
      const { answer, expiresAtMs } = await load();
      options.ttl = Math.max(MIN_LIFETIME_MS, expiresAtMs - now());
      return JSON.stringify(answer);
    },
  });

  return async (key: string, load: Load) =>
    cache.get(key) ?? cache.forceFetch(key, { context: load });
}
