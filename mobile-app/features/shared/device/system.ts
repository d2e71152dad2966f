export interface Clock {
  /** Epoch milliseconds. The user can change it, so it may jump either way. */
  now(): number;
  /** Ticks once a second, and replaces the listener before it. */
  startTicking(onTick: () => void): void;
  stopTicking(): void;
}

export interface Lifecycle {
  /** True while the app is on screen, also under a system sheet or the control centre. */
  isInFront(): boolean;
  /** Reports changes only. */
  onChange(listener: (isInFront: boolean) => void): void;
}

export interface Network {
  onReconnect(listener: () => void): void;
}

interface Notice {
  /** A notice replaces the one of its type that is still showing. */
  type: string;
  title: string;
  message: string;
}

export interface Notifier {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  /** Shows nothing when notifications are refused. */
  notify(alert: Notice): Promise<void>;
}

/**
 * Each call only opens something, and rejects if the phone reports a failure. Resolving does not
 * mean that anything was sent, and iOS's share sheet never answers after a cancel in the chosen app.
 */
export interface Messaging {
  canSendSms(): Promise<boolean>;
  openSmsComposer(phones: string[], text: string): Promise<void>;
  openShareSheet(text: string): Promise<void>;
  /** The user still has to start the call. */
  openDialler(phone: string): Promise<void>;
}

/** The phone's regional settings. */
export interface Locale {
  /** A country code such as "CH". */
  region: string | null;
  usesFeet: boolean;
  usesFahrenheit: boolean;
  uses24HourClock: boolean;
  /** A name such as "Europe/Zurich". */
  timeZone: string | null;
}

/** What was fixed when the app was built. An address that was not set is null. */
export interface Build {
  version: string;
  communityUrl: string | null;
  privacyUrl: string | null;
  termsUrl: string | null;
  /** The app store's page for managing a subscription. */
  subscriptionsUrl: string | null;
}

export interface System {
  getLocale(): Locale;
  /** A whole number from 0 to 100, or null when unknown. */
  getBatteryPct(): Promise<number | null>;
  setScreenKeptOn(isKeptOn: boolean): Promise<void>;
  copyText(text: string): Promise<void>;
  vibrate(feel: 'tap' | 'success' | 'warning'): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the nearest page that the platform allows to its switch for location services. */
  openLocationSettings(): Promise<void>;
  /** Starts the app afresh, which is the only way to make its clock take a new time zone. */
  restartApp(): Promise<void>;
}

export interface Log {
  error(message: string, cause: unknown): void;
}
