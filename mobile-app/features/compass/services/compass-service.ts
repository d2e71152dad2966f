import type { AppThunk } from '@/app/store-types';
import { type Unsubscribe, type Vector, watchSteadied } from '@/features/shared';
import { isDisturbed, magneticHeadingDeg, shortestTurnDeg } from '../utils/heading';

/** Needs no permission, unlike the system's own heading. */
export const watchMagneticHeading =
  (listener: (headingDeg: number, isDisturbed: boolean) => void): AppThunk<Unsubscribe> =>
  (dispatch) => {
    let up: Vector | null = null;
    const stopUp = dispatch(watchSteadied('accelerometer', (sample) => (up = sample)));
    const stopField = dispatch(
      watchSteadied('magnetometer', (field) => {
        if (up) listener(magneticHeadingDeg(field, up), isDisturbed(field));
      }),
    );
    return () => {
      stopUp();
      stopField();
    };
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
