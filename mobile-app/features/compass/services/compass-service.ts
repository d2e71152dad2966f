import type { AppThunk } from '@/app/store-types';
import { lengthOf, type Unsubscribe, type Vector, watchSteadied } from '@/features/shared';
import { isDisturbed, magneticHeadingDeg, shortestTurnDeg } from '../utils/heading';

/** Needs no permission, unlike the system's own heading. */
export const watchMagneticHeading =
  (listener: (headingDeg: number) => void): AppThunk<Unsubscribe> =>
  (dispatch) => {
    let up: Vector | null = null;
    const stopUp = dispatch(watchSteadied('accelerometer', (sample) => (up = sample)));
    const stopField = dispatch(
      watchSteadied('magnetometer', (field) => {
        if (up) listener(magneticHeadingDeg(field, up));
      }),
    );
    return () => {
      stopUp();
      stopField();
    };
  };

/** How far each sample moves the strength, so that noise does not make the warning flicker. */
const SAMPLE_WEIGHT = 0.3;

/** Steadies the strength by itself. The steadied field is shorter than the real one in a turn. */
export const watchDisturbance =
  (listener: (isDisturbed: boolean) => void): AppThunk<Unsubscribe> =>
  (_dispatch, _getState, { magnetometer }) => {
    let strengthUt: number | undefined;
    return magnetometer.watch((field) => {
      const sampleUt = lengthOf(field);
      if (!Number.isFinite(sampleUt) || sampleUt === 0) return;

      strengthUt ??= sampleUt;
      strengthUt += SAMPLE_WEIGHT * (sampleUt - strengthUt);
      listener(isDisturbed(strengthUt));
    });
  };

/** The system knows the declination. It is the gap between the two headings that it gives. */
export const watchDeclination =
  (listener: (declinationDeg: number) => void): AppThunk<Unsubscribe> =>
  (_dispatch, _getState, { heading, log }) =>
    heading.watch(
      ({ magneticDeg, trueDeg }) => {
        if (trueDeg !== null) listener(shortestTurnDeg(magneticDeg, trueDeg));
      },
      (error) => log.error('Could not watch the heading', error),
    );
