export * from './alert-rules';
export { hikingSlice, savedHiking, selectHike, selectIsRecording } from './hiking-slice';
export { selectSpeedTile } from './hiking-texts';
export { countLateFixes, countMeasured, countTime, writeHike } from './services/counting-service';
export * from './services/hike-service';
export * from './services/past-hikes-service';
