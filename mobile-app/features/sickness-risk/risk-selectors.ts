import {
  breathedHeight,
  breathedHeights,
  selectEarlierReadings,
  selectHeight,
} from '@/features/altimeter';
import { selectActiveProfile } from '@/features/settings';
import { createAppSelector, isInFuture, MINUTE_MS, selectThisMinute } from '@/features/shared';
import { selectTrip } from './night-selectors';
import { assess, latestHeight, summarisePast } from './utils/assessment';
import { situationOf } from './utils/situation';
import { judgeChecks, standingCheck } from './utils/symptoms';

export const selectChecks = createAppSelector(
  [(state) => state.risk.checks, selectThisMinute],
  (checks, minute) => judgeChecks(checks.filter(({ ts }) => !isInFuture(ts, minute + MINUTE_MS))),
);

export const selectStandingCheck = createAppSelector(
  [selectChecks, selectTrip],
  (checks, { nights }) => standingCheck(checks, nights),
);

const selectPast = createAppSelector(
  [selectEarlierReadings, selectTrip, selectThisMinute],
  (readings, trip, minute) => summarisePast(breathedHeights(readings), trip, minute),
);

export const selectAssessment = createAppSelector(
  [selectHeight, selectPast, selectActiveProfile, selectStandingCheck],
  (height, past, profile, check) => {
    const here = height && breathedHeight(height);
    return here && assess(latestHeight(here, past.trip.lastNight), past, profile, check !== null);
  },
);

export const selectSituation = createAppSelector(
  [selectAssessment, selectTrip, selectThisMinute],
  (assessment, trip, minute) => assessment && situationOf(assessment, trip, minute),
);
