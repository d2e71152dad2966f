import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/config/routes';
import { DURATION_MS } from '@/constants/motion';
import { selectIsOnboarded } from '@/features/settings';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { AboutScreen } from '../screens/about-screen';
import { AlertsScreen } from '../screens/alerts-screen';
import { AltitudeSafetyScreen } from '../screens/altitude-safety-screen';
import { CalibrationScreen } from '../screens/calibration-screen';
import { CheckInScreen } from '../screens/check-in-screen';
import { HikeSummaryScreen, HikingScreen, PastHikesScreen } from '../screens/hiking-screens';
import { CompassScreen, LevelScreen } from '../screens/instrument-screens';
import { OnboardingScreen } from '../screens/onboarding-screen';
import {
  ComfortLogScreen,
  ContactsScreen,
  PaywallScreen,
  ProfileScreen,
  SkinTypeScreen,
  SosNoteScreen,
  ThemeScreen,
} from '../screens/settings-pages';
import { SosScreen } from '../screens/sos-screen';
import { SymptomCheckScreen } from '../screens/symptom-check-screen';
import { WeatherScreen, WeatherTrendScreen } from '../screens/weather-screens';
import { MainTabs } from './main-tabs';
import { screenLayout } from './screen-layout';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <Stack.Screen name="Tabs" component={MainTabs} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} layout={screenLayout} />
      )}
      <Stack.Group screenLayout={screenLayout}>
        <Stack.Screen
          name="CheckIn"
          component={CheckInScreen}
          options={{ animation: 'fade', animationDuration: DURATION_MS.short }}
        />
        <Stack.Screen name="AltitudeSafety" component={AltitudeSafetyScreen} />
        <Stack.Screen name="SymptomCheck" component={SymptomCheckScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        {/* From iOS 26 on, a swipe anywhere goes back, which would cancel the countdown. */}
        <Stack.Screen name="Sos" component={SosScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Hiking" component={HikingScreen} />
        <Stack.Screen name="PastHikes" component={PastHikesScreen} />
        <Stack.Screen name="HikeSummary" component={HikeSummaryScreen} />
        <Stack.Screen name="Compass" component={CompassScreen} />
        <Stack.Screen name="Level" component={LevelScreen} />
        <Stack.Screen name="Weather" component={WeatherScreen} />
        <Stack.Screen name="WeatherTrend" component={WeatherTrendScreen} />
        <Stack.Screen name="Theme" component={ThemeScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="SkinType" component={SkinTypeScreen} />
        <Stack.Screen name="ComfortLog" component={ComfortLogScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="SosNote" component={SosNoteScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
