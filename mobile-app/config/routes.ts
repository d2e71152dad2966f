/** The screens that take no parameters. */
export type PlainRoute =
  | 'Onboarding'
  | 'Tabs'
  | 'CheckIn'
  | 'AltitudeSafety'
  | 'SymptomCheck'
  | 'Calibration'
  | 'Sos'
  | 'Hiking'
  | 'PastHikes'
  | 'Compass'
  | 'Level'
  | 'Weather'
  | 'WeatherTrend'
  | 'Theme'
  | 'Alerts'
  | 'Profile'
  | 'SkinType'
  | 'ComfortLog'
  | 'Contacts'
  | 'SosNote'
  | 'Paywall'
  | 'About';

export type StackRoutes = Record<PlainRoute, undefined> & { HikeSummary: { hikeId: string } };

export type TabRoutes = Record<'Dashboard' | 'Tools' | 'CloudGlow' | 'Settings', undefined>;
