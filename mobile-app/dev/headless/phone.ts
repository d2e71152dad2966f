import type {
  Adapters,
  BarometerAccess,
  DeviceFix,
  Locale,
  LocationAccess,
  SqlDriver,
} from '@/features/shared';
import { create as createAxios } from 'axios';
import { createFakeBilling } from '../stand-ins/billing';
import { EXAMPLE_BUILD } from '../stand-ins/build';
import { openSqlDriver } from './sql-driver';

/** Whoever the running app has listening. A sensor that is off has no one. */
interface Listeners {
  tick?: () => void;
  pressure?: (pressureHpa: number) => void;
  fix?: (fix: DeviceFix) => void;
  backgroundFixes?: (fixes: DeviceFix[]) => Promise<void>;
  frontChange?: (isInFront: boolean) => void;
  reconnect?: () => void;
}

/** A phone with no screen, for the replay, the benchmark and the tests. Time moves when told to. */
export interface Phone {
  now: number;
  isInFront: boolean;
  isOnline: boolean;
  isBackgroundGpsOn: boolean;
  isScreenKeptOn: boolean;
  locationAccess: LocationAccess;
  barometerAccess: BarometerAccess;
  locale: Locale;
  sql: SqlDriver;
  values: Map<string, string>;
  listeners: Listeners;
}

export const SWISS: Locale = {
  region: 'CH',
  usesFeet: false,
  usesFahrenheit: false,
  uses24HourClock: true,
  timeZone: 'Europe/Zurich',
};

export const createPhone = (settings: Partial<Phone> & Pick<Phone, 'now'>): Phone => ({
  isInFront: true,
  isOnline: false,
  isBackgroundGpsOn: false,
  isScreenKeptOn: false,
  locationAccess: 'granted',
  barometerAccess: 'granted',
  locale: SWISS,
  sql: settings.sql ?? openSqlDriver(':memory:'),
  values: new Map(),
  listeners: {},
  ...settings,
});

const done = () => Promise.resolve();
const unsubscribe = () => undefined;
const watchNothing = () => unsubscribe;
const missingSensor = { isAvailable: () => Promise.resolve(false), watch: watchNothing };

/** Adapters for one run of the app. The run before hears nothing more, as if it had been killed. */
export function connect(phone: Phone): Adapters {
  const listeners: Listeners = {};
  phone.listeners = listeners;

  function change(settings: Partial<Phone>) {
    Object.assign(phone, settings);
    return done();
  }

  const keyValue = {
    getItem: (key: string) => Promise.resolve(phone.values.get(key) ?? null),
    setItem(key: string, value: string) {
      phone.values.set(key, value);
      return done();
    },
  };
  const clock = {
    now: () => phone.now,
    startTicking: (listener: () => void) => (listeners.tick = listener),
    stopTicking: () => delete listeners.tick,
  };

  return {
    gps: {
      getAccess: () => Promise.resolve(phone.locationAccess),
      requestAccess: done,
      start: (listener) => (listeners.fix = listener),
      stop: () => delete listeners.fix,
    },
    backgroundGps: {
      listen: (listener) => (listeners.backgroundFixes = listener),
      start: () => change({ isBackgroundGpsOn: true }),
      stop: () => change({ isBackgroundGpsOn: false }),
    },
    barometer: {
      getAccess: () => Promise.resolve(phone.barometerAccess),
      requestAccess: done,
      start: (listener) => (listeners.pressure = listener),
      stop: () => delete listeners.pressure,
    },
    accelerometer: missingSensor,
    magnetometer: missingSensor,
    heading: { watch: watchNothing },
    sql: phone.sql,
    keyValue,
    backend: createAxios({ adapter: () => Promise.reject(new Error('There is no network.')) }),
    billing: createFakeBilling(keyValue, clock, () => phone.isOnline),
    clock,
    lifecycle: {
      isInFront: () => phone.isInFront,
      onChange: (listener) => (listeners.frontChange = listener),
    },
    network: { onReconnect: (listener) => (listeners.reconnect = listener) },
    notifier: {
      requestPermission: () => Promise.resolve(false),
      isAllowed: () => Promise.resolve(false),
      notify: done,
    },
    photoLibrary: {
      takePictureOf: () => Promise.resolve('file:///picture.png'),
      save: () => Promise.resolve('saved'),
      share: done,
    },
    messaging: {
      canSendSms: () => Promise.resolve(false),
      openSmsComposer: done,
      openShareSheet: done,
      openDialler: done,
    },
    system: {
      getLocale: () => phone.locale,
      getBatteryPct: () => Promise.resolve(null),
      setScreenKeptOn: (isScreenKeptOn) => change({ isScreenKeptOn }),
      copyText: done,
      vibrate: done,
      openWebPage: done,
      openAppSettings: done,
      openLocationSettings: done,
      restartApp: done,
    },
    log: { error: () => undefined },
    build: EXAMPLE_BUILD,
  };
}

/** Hands the app one second's worth of whatever it is listening to. */
export function sense(phone: Phone, pressureHpa: number | undefined, fix: DeviceFix | undefined) {
  const { listeners } = phone;
  if (pressureHpa !== undefined) listeners.pressure?.(pressureHpa);
  if (fix) listeners.fix?.(fix);
  if (fix && phone.isBackgroundGpsOn) void listeners.backgroundFixes?.([fix]);
  listeners.tick?.();
}
