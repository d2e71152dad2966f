import { LRUCache } from 'lru-cache';

export interface ExpiringAnswer<Answer> {
  answer: Answer;
  expiresAtMs: number;
}

/** The expiry of an answer that is sent to those who wait for it, and to no one after them. */
export const ALREADY_EXPIRED = -Infinity;

interface Entry {
  json: string;
  loadedAtMs: number;
  expiresAtMs: number;
}

/** What a clock that was set back has left in the future has expired too. */
const isFresh = ({ loadedAtMs, expiresAtMs }: Entry, nowMs: number) =>
  loadedAtMs <= nowMs && nowMs < expiresAtMs;

type Load = () => Promise<ExpiringAnswer<object>>;

/**
 * Keeps answers as JSON text, because serialising is most of the work of a cached request.
 * Calls for a key that is still loading share that load. A failure is not kept.
 */
export function createAnswerCache(maxEntries: number, now: () => number) {
  const cache = new LRUCache<string, Entry, Load>({
    max: maxEntries,
    // A load that is evicted before it ends must still answer those who wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, { context: load }) {
      const { answer, expiresAtMs } = await load();
      return { json: JSON.stringify(answer), loadedAtMs: now(), expiresAtMs };
    },
  });

  return async (key: string, load: Load): Promise<string> => {
    const kept = cache.get(key);
    if (kept && isFresh(kept, now())) return kept.json;

    const loaded = await cache.forceFetch(key, { context: load, forceRefresh: true });
    return loaded.json;
  };
}
