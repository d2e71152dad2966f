import type { RootState } from '@/app/store-types';
import { selectAltitude, selectOxygen, selectPressure } from '@/features/altimeter';
import { selectHike } from '@/features/hiking';
import { formatDms, selectFix, selectSunToday } from '@/features/position';
import { isSure, selectAssessment, selectTrip } from '@/features/sickness-risk';

const inSeconds = (ts: number | undefined) => (ts === undefined ? null : Math.round(ts / 1000));

/** What the screens would show, from the selectors that they use. */
export function selectShown(state: RootState) {
  const altitude = selectAltitude(state);
  const risk = selectAssessment(state);
  const { lastNight } = selectTrip(state);
  const fix = selectFix(state);
  const sun = selectSunToday(state);
  const hike = selectHike(state);
  return {
    altitudeM: altitude?.altitudeM ?? null,
    errorM: altitude?.errorM ?? null,
    source: altitude?.source ?? null,
    pressureHpa: selectPressure(state)?.pressureHpa ?? null,
    oxygenPct: selectOxygen(state)?.pct ?? null,
    risk: risk?.level ?? null,
    ascentM: risk?.ascentM ?? null,
    night: risk && { lastM: lastNight.altitudeM, isSure: isSure(lastNight), limitM: risk.limitM },
    dms: fix && formatDms(fix),
    sunrise: inSeconds(sun?.sunrises[0]),
    sunset: inSeconds(sun?.sunsets[0]),
    hike: hike && { distanceM: hike.distanceM, gainM: hike.gainM, timeS: hike.elapsedMs / 1000 },
  };
}
