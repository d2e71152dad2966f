import type { Match, NameLookups } from './name-lookups';
import { isDistrictRank, isSettlementRank, isWholeNameRank } from './ranking';
import type { Words } from './search-key';

/** About 50 km: as far as "Eiger, Bernese Oberland" reaches. */
const NEIGHBOUR_DEG = 0.5;

/** About 15 km: a ride on a mountain railway, or a day's walk. */
const OUTING_DEG = 0.15;

/** Less is only the slope of a town, as from Ouchy up to Lausanne. */
const MIN_CLIMB_M = 200;

/**
 * Reads two names as places near each other. The first is the one meant ("Pilatus, Lucerne"),
 * unless it is a settlement from which one goes up to the second ("Grindelwald First").
 */
export function byNeighbours(find: NameLookups, first: Words, second: Words): Match | undefined {
  function goalAbove(start: Match | undefined): Match | undefined {
    if (!start) return undefined;
    const goal = find.near(second, start, OUTING_DEG);
    return goal && isOuting(start, goal) ? goal : undefined;
  }

  // Either name may have namesakes, so the best-known place of each is tried as the fixed point.
  const bestFirst = ifWholeName(find.byName(first));
  const bestSecond = ifWholeName(find.byName(second));
  const firstNearBestSecond = bestSecond && find.near(first, bestSecond, NEIGHBOUR_DEG);
  const secondNearBestFirst = bestFirst && find.near(second, bestFirst, NEIGHBOUR_DEG);

  const goal = goalAbove(bestFirst) ?? goalAbove(firstNearBestSecond);
  if (goal) return goal;
  if (firstNearBestSecond) return firstNearBestSecond;
  return ifWholeName(secondNearBestFirst) ? bestFirst : undefined;
}

/** The last word of some name, such as "Blanc", is too common to say where another place is. */
function ifWholeName(match: Match | undefined): Match | undefined {
  return match && isWholeNameRank(match.rank) ? match : undefined;
}

function isOuting(start: Match, goal: Match): boolean {
  if (!isSettlementRank(start.rank) || isDistrictRank(goal.rank)) return false;
  if (start.elevationM === null || goal.elevationM === null) return false;
  return goal.elevationM - start.elevationM >= MIN_CLIMB_M;
}
