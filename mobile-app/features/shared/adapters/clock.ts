import type { Clock } from '@/features/shared/device';

const TICK_MS = 1000;

let timer: ReturnType<typeof setInterval> | undefined;

export const clock: Clock = {
  now: () => Date.now(),

  startTicking(onTick) {
    clearInterval(timer);
    timer = setInterval(onTick, TICK_MS);
  },

  stopTicking() {
    clearInterval(timer);
  },
};
