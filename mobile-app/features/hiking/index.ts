export { hikingSlice, savedHiking, selectIsRecording, selectHike } from './hiking-slice';
export { selectSpeedTile } from './hiking-texts';
export * from './services/hike-service';
export * from './services/pace-service';
export * from './services/past-hikes-service';
