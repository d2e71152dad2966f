import { formatNumber, inLengthUnit, type Units } from '@/features/shared';
import type { Altitude } from './altitude';

const ROUGH_ERROR_M = 50;

type Estimate = Pick<Altitude, 'altitudeM' | 'errorM'>;

const isRough = ({ errorM }: Estimate) => errorM > ROUGH_ERROR_M;

/** The number without its unit, as "3,420" or "≈3,012". */
export const formatAltitudeFigure = (altitude: Estimate, units: Units) =>
  (isRough(altitude) ? '≈' : '') + formatNumber(inLengthUnit(altitude.altitudeM, units));

export const formatAltitude = (altitude: Estimate, units: Units) =>
  `${formatAltitudeFigure(altitude, units)} ${units.length}`;
