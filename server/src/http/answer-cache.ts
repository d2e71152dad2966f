import { LRUCache } from 'lru-cache';

export interface ExpiringAnswer<Answer> {
  answer: Answer;
  expiresAtMs: number;
}

/** The expiry of an answer that is sent to those who wait for it, and to no one after them. */
export const ALREADY_EXPIRED = -Infinity;

type Load = () => Promise<ExpiringAnswer<object>>;

/**
 * Keeps answers as JSON text, because serialising is most of the work of a cached request.
 * Calls for a key that is still loading share that load. A failure is not kept.
 */
export function createAnswerCache(maxEntries: number, now: () => number) {
  const cache = new LRUCache<string, ExpiringAnswer<string>, Load>({
    max: maxEntries,
    // A load that is evicted before it ends must still answer those who wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, { context: load }) {
      const { answer, expiresAtMs } = await load();
      return { answer: JSON.stringify(answer), expiresAtMs };
    },
  });

  return async (key: string, load: Load): Promise<string> => {
    const kept = cache.get(key);
    if (kept && now() < kept.expiresAtMs) return kept.answer;

    const loaded = await cache.forceFetch(key, { context: load, forceRefresh: true });
    return loaded.answer;
  };
}
