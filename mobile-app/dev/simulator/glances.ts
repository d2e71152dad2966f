import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';
import type { Glance, Story } from './stories';

export const GLANCE_SECONDS = 20;

/** When a glance begins, in the phone's time zone. `firstDayTs` is any moment of day 1. */
export const glanceTs = ({ day, time }: Glance, firstDayTs: number) =>
  parse(time, 'HH:mm', addDays(firstDayTs, day - 1)).getTime();

export function glancesUntilStop({ glances, stop }: Story): Glance[] {
  const stopIndex = glances.findIndex(({ day, time }) => day === stop.day && time === stop.time);
  return glances.slice(0, stopIndex + 1);
}
