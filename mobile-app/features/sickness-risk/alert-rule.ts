import { type AlertRule, selectLatestAlerts } from '@/features/alerts';
import { selectAltitude } from '@/features/altimeter';
import { selectUnits } from '@/features/settings';
import { DAY_MS, isRecent, selectNow } from '@/features/shared';
import { selectAssessment } from './risk-slice';
import { rankOf } from './utils/risk';
import { describeAlert } from './utils/wording';

/** Whoever is this far below the day's highest point is already going down. */
const DESCENDING_M = 100;

export const altitudeRiskRule: AlertRule = (state) => {
  const assessment = selectAssessment(state);
  if (!assessment || !selectAltitude(state)?.isLive) return 'unknown';

  const rank = rankOf(assessment.sureLevel);
  if (rank < rankOf('moderate') || assessment.descentM > DESCENDING_M) return 'clear';

  const latest = selectLatestAlerts(state).altitudeRisk;
  const isTold =
    latest && latest.value >= rank && isRecent(latest.firedTs, selectNow(state), DAY_MS);
  return {
    value: rank,
    message: describeAlert(assessment, selectUnits(state)),
    news: isTold ? 'old' : 'fresh',
  };
};
