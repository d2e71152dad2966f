export { hikingSlice, savedHiking, selectIsRecording, selectHike } from './hiking-slice';
export { selectSpeedTile } from './hiking-texts';
export * from './services/hike-service';
export * from './alert-rules';
export * from './services/past-hikes-service';
