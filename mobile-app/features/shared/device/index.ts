import type { AxiosInstance } from 'axios';
import type { Billing } from './billing';
import type { PhotoLibrary } from './photo-library';
import type { BackgroundGps, Barometer, Gps, HeadingSensor, VectorSensor } from './sensors';
import type { KeyValueStorage, SqlDriver } from './storage';
import type { Build, Clock, Lifecycle, Log, Messaging, Network, Notifier, System } from './system';

export * from './billing';
export * from './fix';
export * from './photo-library';
export type * from './sensors';
export type * from './storage';
export type * from './system';

/** Everything outside the app. An entry point builds these and hands them to `startApp`. */
export interface Adapters {
  gps: Gps;
  backgroundGps: BackgroundGps;
  barometer: Barometer;
  /** Points away from the ground, in g: (0, 0, 1) when the phone lies face up. */
  accelerometer: VectorSensor;
  /** The magnetic field in µT. */
  magnetometer: VectorSensor;
  heading: HeadingSensor;
  sql: SqlDriver;
  keyValue: KeyValueStorage;
  backend: AxiosInstance;
  billing: Billing;
  clock: Clock;
  lifecycle: Lifecycle;
  network: Network;
  notifier: Notifier;
  photoLibrary: PhotoLibrary;
  messaging: Messaging;
  system: System;
  log: Log;
  build: Build;
}
