import type { RootState } from '@/app/store-types';
import { type AlertRule, selectLatestAlerts } from '@/features/alerts';
import { formatAltitude, selectAltimeter, selectAltitude } from '@/features/altimeter';
import { selectActiveProfile, selectUnits } from '@/features/settings';
import { selectNow } from '@/features/shared';
import { selectEntries, selectLastWeeksHighM, selectToday, selectTrip } from './night-selectors';
import { selectAssessment } from './risk-selectors';
import { describeGuessedLimit, describeLimit } from './utils/advice';
import { dayOf, EVENING_HOUR, timeOn } from './utils/day';
import { isOver, isUnrecorded, SLACK_M } from './utils/night';
import { assessRisk, rankOf } from './utils/risk';
import { LEVEL_NAMES } from './utils/wording';

/** Climbing high and sleeping low is good practice, so by day only a new high is worth an alert. */
function selectIsUsualDayTrip(state: RootState, altitudeM: number): boolean {
  const isBeforeEvening = selectNow(state) < timeOn(selectToday(state), EVENING_HOUR);
  return isBeforeEvening && !isOver(altitudeM, selectLastWeeksHighM(state));
}

/** Whether today has had an alert of this rank or higher, which no correction has outdated. */
function selectHasBeenTold(state: RootState, rank: number): boolean {
  const latest = selectLatestAlerts(state).altitudeRisk;
  const firedTs = latest?.firedTs ?? null;
  if (!latest || firedTs === null || dayOf(firedTs) !== selectToday(state)) return false;

  const corrections = [
    selectAltimeter(state).correctedTs,
    ...selectEntries(state).map(({ enteredTs }) => enteredTs),
  ];
  const isOutdated = corrections.some(
    (ts) => ts !== null && ts > firedTs && ts <= selectNow(state),
  );
  return latest.value >= rank && !isOutdated;
}

/** An alert must hold at the low end of the altitude's ±, and without any assumed night. */
export const altitudeRiskRule: AlertRule = (state) => {
  const assessment = selectAssessment(state);
  const altitude = selectAltitude(state);
  if (!assessment || !altitude?.isLive) return 'unknown';

  const { errorM } = altitude;
  const leastAltitudeM = assessment.altitudeM - errorM;
  const leastAscentM = assessment.sureAscentM - errorM;
  if (leastAscentM <= SLACK_M || !isOver(leastAltitudeM, assessment.limitM)) return 'clear';

  const leastRisk = assessRisk(leastAltitudeM, leastAscentM, selectActiveProfile(state));
  const rank = Math.min(rankOf(leastRisk.level), rankOf(assessment.level));
  if (rank < rankOf('moderate') || selectIsUsualDayTrip(state, leastAltitudeM)) return 'clear';

  const units = selectUnits(state);
  const where = formatAltitude({ altitudeM: assessment.altitudeM, errorM }, units);
  const advice = isUnrecorded(selectTrip(state).lastNight)
    ? describeGuessedLimit(assessment.limitM, units)
    : describeLimit(assessment.limitM, units);
  return {
    value: rank,
    // It names the level that the screen shows, which may be higher than the one that is sure.
    message: `${LEVEL_NAMES[assessment.level]} at ${where}. ${advice}`,
    news: selectHasBeenTold(state, rank) ? 'old' : 'fresh',
  };
};
