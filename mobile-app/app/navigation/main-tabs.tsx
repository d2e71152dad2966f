import {
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '@/config/routes';
import { actOnPress } from '@/features/shared/components/second-tap';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { CloudGlowScreen } from '../screens/cloud-glow-screen';
import { DashboardScreen } from '../screens/dashboard-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { ToolsScreen } from '../screens/tools-screen';
import { screenLayout } from './screen-layout';

const BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<TabRoutes>();

/** The navigator's own button would take the second tap of a double tap on a screen that closes. */
function TabButton(props: BottomTabBarButtonProps) {
  return (
    <Pressable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      android_ripple={props.android_ripple}
      onPress={(event) => actOnPress(event, () => props.onPress?.(event))}
      style={props.style}
    >
      {props.children}
    </Pressable>
  );
}

const tab = (title: string, icon: string): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Icon source={icon} size={24} color={color} />,
  tabBarLabel: ({ color, focused }) => (
    <View style={[styles.label, focused && { borderBottomColor: color }]}>
      <Text
        variant="labelSmall"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { color }]}
      >
        {title}
      </Text>
    </View>
  ),
});

export function MainTabs() {
  const { mutedText } = usePalette();
  const insets = useSafeAreaInsets();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarButton: (props) => <TabButton {...props} />,
    tabBarLabelPosition: 'below-icon',
    tabBarInactiveTintColor: mutedText,
    tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
  };
  return (
    <Tabs.Navigator screenOptions={options} screenLayout={screenLayout}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tab('Dashboard', 'image-filter-hdr')}
      />
      <Tabs.Screen name="Tools" component={ToolsScreen} options={tab('Tools', 'compass-outline')} />
      <Tabs.Screen
        name="CloudGlow"
        component={CloudGlowScreen}
        options={tab('Cloud & Glow', 'weather-partly-cloudy')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab('Settings', 'cog-outline')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { borderBottomWidth: 3, borderBottomColor: 'transparent', paddingBottom: 2 },
  name: { letterSpacing: 0 },
});
