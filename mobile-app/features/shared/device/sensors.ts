import type { DeviceFix } from './fix';

export type Unsubscribe = () => void;

/**
 * `notAsked` is whenever the phone would still prompt, as Android does after one refusal or an
 * expired "Only this time". `refused` takes the phone's settings to change.
 */
export type LocationAccess = 'notAsked' | 'refused' | 'switchedOff' | 'approximate' | 'granted';

/** Fixes while the app is in front. `start` and `stop` may be called in any order, repeatedly. */
export interface Gps {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<void>;
  start(onFix: (fix: DeviceFix) => void, onError: (error: unknown) => void): void;
  stop(): void;
}

/** Fixes while the phone is locked, for a hike. `start` and `stop` may be repeated. */
export interface BackgroundGps {
  /** Called once, as the entry file loads. A batch is in time order. */
  listen(onFixes: (fixes: DeviceFix[]) => Promise<void>): void;
  /** Only works while the app is in front. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export type BarometerAccess = 'missing' | 'notAsked' | 'refused' | 'granted';

export interface Barometer {
  /** Never prompts. */
  getAccess(): Promise<BarometerAccess>;
  requestAccess(): Promise<void>;
  /** Replaces the listener before it. Call it again to go on once the app has left the front. */
  start(onPressure: (pressureHpa: number) => void): void;
  stop(): void;
}

/** In the phone's axes: x to its right edge, y to its top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface VectorSensor {
  isAvailable(): Promise<boolean>;
  watch(onSample: (sample: Vector) => void): Unsubscribe;
}

/** Degrees clockwise from north, from 0 up to 360. */
export interface SystemHeading {
  magneticDeg: number;
  /** Null until the system knows where the phone is. */
  trueDeg: number | null;
}

export interface HeadingSensor {
  /** Needs location permission. */
  watch(
    onHeading: (heading: SystemHeading) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}
