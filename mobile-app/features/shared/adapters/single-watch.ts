import type { LocationSubscription } from 'expo-location';

type OnError = (error: unknown) => void;

interface SingleWatch {
  /** Does nothing while a watch is open or still opening. */
  open(): void;
  close(): void;
}

/**
 * Holds one expo-location watch at a time. On iOS a watch that reports an error has ended for
 * good, so it is closed here and the next `open` makes a new one.
 */
export function createSingleWatch(
  subscribe: (onFailure: OnError) => Promise<LocationSubscription>,
  onError: OnError,
): SingleWatch {
  // Null while closed. It is kept as a promise, so that a watch can be closed while it opens.
  let current: Promise<LocationSubscription | null> | null = null;

  function open() {
    if (current) return;

    const watch = subscribe(fail).catch((error: unknown) => {
      fail(error);
      return null;
    });
    current = watch;

    function fail(error: unknown) {
      // A late error from a closed watch must not end the one that replaced it.
      if (current !== watch) return;
      close();
      onError(error);
    }
  }

  function close() {
    void current?.then((subscription) => subscription?.remove());
    current = null;
  }

  return { open, close };
}
