import { useEffect, useEffectEvent, useState } from 'react';
import { SECOND_MS } from '@/features/shared';

const CHECK_EVERY_MS = 100;

/** The seconds left. It goes by timestamps, since timers stall, and stops when its screen closes. */
export function useCountdown(seconds: number, onEnd: () => void): number {
  const [secondsLeft, setSecondsLeft] = useState(seconds);
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    const endsAt = performance.now() + seconds * SECOND_MS;
    const timer = setInterval(() => {
      const leftMs = Math.max(0, endsAt - performance.now());
      setSecondsLeft(Math.ceil(leftMs / SECOND_MS));
      if (leftMs === 0) {
        clearInterval(timer);
        end();
      }
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [seconds]);

  return secondsLeft;
}
