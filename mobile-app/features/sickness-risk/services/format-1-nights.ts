// Format 1 had readings and one answer about yesterday, but no nights. Nights go by the phone's
// hours, which SQL does not know, so this part of the migration runs in the app.

import { z } from 'zod';
import type { AppThunk } from '@/app/store-types';
import { breathedHeights, type Height, loadReadings, shownAltitudeM } from '@/features/altimeter';
import { DAY_MS, defineCheckpoint, jsonText, read, MINUTE_MS, save } from '@/features/shared';
import { selectEntries } from '../night-selectors';
import { writeNight } from '../repositories/night-repository';
import { nightEntered, nightsRecorded } from '../risk-slice';
import { dayOf } from '../utils/day';
import { type NightEntry, TRIP_NIGHTS } from '../utils/night';
import { workOutNights } from '../utils/work-out-nights';

/** The SQL migration sets it where there are readings. */
const lacksNights = defineCheckpoint('lacksNights', z.boolean());

/** A null altitude meant "here". */
const storedAnswer = jsonText.pipe(
  z.object({ answer: z.object({ ts: z.number(), altitudeM: z.number().nullable() }) }),
);

function entryOf(json: string | null, readings: Height[]): NightEntry | null {
  const answer = storedAnswer.safeParse(json).data?.answer;
  if (!answer) return null;

  const here = readings.find(({ ts }) => Math.abs(ts - answer.ts) <= 15 * MINUTE_MS);
  const altitudeM = answer.altitudeM ?? (here ? shownAltitudeM(here) : null);
  if (altitudeM === null) return null;
  return { day: dayOf(answer.ts) - 1, altitudeM, isHome: false, enteredTs: answer.ts };
}

export const migrateToNights =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { keyValue }) => {
    const [isNeeded] = await dispatch(read(lacksNights.query));
    if (!isNeeded) return;

    const stored = await dispatch(loadReadings(TRIP_NIGHTS * DAY_MS, 10 * MINUTE_MS));
    const readings = breathedHeights(stored);

    const entry = entryOf(await keyValue.getItem('hypso.risk'), readings);
    if (entry) dispatch(nightEntered(entry));

    const evidence = { readings, recorded: [], entries: selectEntries(getState()) };
    const nights = workOutNights(
      dayOf(readings[0]?.ts ?? 0),
      dayOf(readings.at(-1)?.ts ?? 0),
      evidence,
    );
    dispatch(nightsRecorded(nights));
    await dispatch(save(...nights.map(writeNight), lacksNights.write(false)));
  };
