export * from './position-slice';
export * from './position-texts';
export * from './services/position-service';
export { selectSunToday } from './sun-selectors';
export { UNRATED_ACCURACY_M } from './utils/better-fix';
export * from './utils/coordinates';
export * from './utils/sea-level-fix';
