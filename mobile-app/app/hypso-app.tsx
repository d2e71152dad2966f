import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FIGURE_FONT } from '@/constants/typography';
import { useAlertToasts } from '@/features/alerts/hooks/use-alert-toasts';
import { useChosenTheme } from '@/features/settings/hooks/use-chosen-theme';
import { selectIsReady } from '@/features/shared';
import { ToastHost } from '@/features/shared/components/toast';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { RootStack } from './navigation/root-stack';
import type { AppStore } from './store-types';

interface HypsoAppProps {
  store: AppStore;
  /** Called once the first screen is up. */
  onShown?: () => void;
}

function ThemedApp({ onShown }: Pick<HypsoAppProps, 'onShown'>) {
  const theme = useChosenTheme();
  const isReady = useAppSelector(selectIsReady);
  const [hasFonts, fontError] = useFonts({
    [FIGURE_FONT]: BarlowSemiCondensed_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  useAlertToasts();

  // If a font fails to load, the app shows in the system's.
  const isLoadingFonts = !hasFonts && !fontError;
  if (!isReady || isLoadingFonts) return null;

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NavigationContainer theme={theme.navigation} onReady={onShown}>
        <RootStack />
      </NavigationContainer>
      <ToastHost />
    </PaperProvider>
  );
}

export function HypsoApp({ store, onShown }: HypsoAppProps) {
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemedApp onShown={onShown} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
