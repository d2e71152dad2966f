import { SWISS } from '@/dev/headless/phone';

/** A phone from the United States, on holiday in the tests' time zone. */
export const AMERICAN = {
  ...SWISS,
  region: 'US',
  usesFeet: true,
  usesFahrenheit: true,
  uses24HourClock: false,
};
