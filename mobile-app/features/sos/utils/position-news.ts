import { distanceBetweenM } from '@/features/position';
import type { Fix } from '@/features/shared';
import { isOld, type SosFacts } from './sos-text';

/** A rescuer within this distance can see or hear the user, so less is not worth a message. */
const NOTABLE_M = 50;

export type PositionNews = 'better' | 'moved';

function isClearlySharper(fix: Fix, earlierFix: Fix): boolean {
  if (fix.accuracyM === null) return false;
  if (earlierFix.accuracyM === null) return true;
  return earlierFix.accuracyM > NOTABLE_M && fix.accuracyM <= earlierFix.accuracyM / 2;
}

function isClearlyElsewhere(fix: Fix, earlierFix: Fix): boolean {
  const marginsM = (fix.accuracyM ?? 0) + (earlierFix.accuracyM ?? 0);
  return distanceBetweenM(fix, earlierFix) > marginsM + NOTABLE_M;
}

/** What a new message would tell a rescuer that the opened one did not. Null if nothing. */
export function findPositionNews(opened: SosFacts, fix: Fix | null): PositionNews | null {
  if (!fix || fix.ts === opened.fix?.ts) return null;
  if (!opened.fix || isOld(opened.fix.ts, opened.now)) return 'better';
  if (isClearlySharper(fix, opened.fix)) return 'better';
  return isClearlyElsewhere(fix, opened.fix) ? 'moved' : null;
}
