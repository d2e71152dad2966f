import { breathedHeight, type Height, isVague, type Reading } from '@/features/altimeter';
import { DAY_MS, HOUR_MS, isRecent } from '@/features/shared';

/** The reply to "How high were you this time yesterday?". A null altitude means "here". */
export interface Answer {
  ts: number;
  altitudeM: number | null;
}

/** The altitude 24 h ago, and how it is known. */
interface Yesterday {
  basis: 'record' | 'answer' | 'lastKnown' | 'seaLevel';
  /** Null when it adds nothing to the records. */
  height: Height | null;
}

export interface LastDay {
  /** The records that could be the day's lowest or highest point. */
  extremes: Height[];
  yesterday: Yesterday;
}

/** Records this close together say enough about the time between them. */
const LONGEST_GAP_MS = 36 * HOUR_MS;

const statedHeight = (altitudeM: number): Height => ({
  ts: 0,
  autoAltM: altitudeM,
  baroAltM: null,
  source: 'calibrated',
  altOffsetM: 0,
  errorM: 0,
});

function findYesterday(records: Height[], answer: Answer | null, now: number): Yesterday {
  const thenTs = now - DAY_MS;
  const before = records.findLast(({ ts }) => ts < thenTs);
  const afterTs = records.find(({ ts }) => ts >= thenTs)?.ts ?? now;

  if (before && afterTs - before.ts <= LONGEST_GAP_MS) {
    const isBeforeNearer = thenTs - before.ts <= afterTs - thenTs;
    return { basis: 'record', height: isBeforeNearer ? before : null };
  }
  if (answer && isRecent(answer.ts, now, DAY_MS)) {
    return {
      basis: 'answer',
      height: answer.altitudeM === null ? null : statedHeight(answer.altitudeM),
    };
  }
  return before
    ? { basis: 'lastKnown', height: before }
    : { basis: 'seaLevel', height: statedHeight(0) };
}

function lowestAndHighest(heights: Height[], metresOf: (height: Height) => number): Height[] {
  if (heights.length === 0) return [];
  return [
    heights.reduce((lowest, next) => (metresOf(next) < metresOf(lowest) ? next : lowest)),
    heights.reduce((highest, next) => (metresOf(next) > metresOf(highest) ? next : highest)),
  ];
}

/** Records of one kind are all compared in the same way, by altitude or by pressure. */
function extremesOf(records: Height[]): Height[] {
  const kinds: Record<'firm' | 'unsettled' | 'pressureless', Height[]> = {
    firm: [],
    unsettled: [],
    pressureless: [],
  };
  for (const record of records) {
    if (record.baroAltM === null) kinds.pressureless.push(record);
    else kinds[record.source !== 'uncalibrated' ? 'firm' : 'unsettled'].push(record);
  }
  return Object.values(kinds).flatMap((kind) => [
    ...lowestAndHighest(kind, ({ autoAltM }) => autoAltM),
    ...lowestAndHighest(kind, ({ autoAltM, baroAltM }) => baroAltM ?? autoAltM),
  ]);
}

/** Boils the history down to a few heights, so that no sample has to go through all of it. */
export function summariseLastDay(history: Reading[], answer: Answer | null, now: number): LastDay {
  const records = history
    .map(breathedHeight)
    .filter((record) => record !== null)
    .filter((record) => !isVague(record));
  return {
    extremes: extremesOf(records.filter(({ ts }) => ts >= now - DAY_MS)),
    yesterday: findYesterday(records, answer, now),
  };
}
