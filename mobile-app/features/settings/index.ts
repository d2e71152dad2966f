export * from './profile-slice';
export * from './settings-slice';
