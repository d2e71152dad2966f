import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { selectBarometerAccess } from '@/features/altimeter';
import { Button } from '@/features/shared/components/button';
import { Contours } from '@/features/shared/components/contours';
import { Figure } from '@/features/shared/components/figure';
import { Caption } from '@/features/shared/components/text';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';

const LOCATION = {
  icon: 'crosshairs-gps',
  title: 'Location',
  why: 'To calibrate the altitude, record hikes and put your position in an SOS.',
};
const NOTIFICATIONS = {
  icon: 'bell-outline',
  title: 'Notifications',
  why: 'For safety alerts. Hypso warns only while it is open or recording a hike.',
};
const MOTION = {
  icon: 'gauge',
  title: 'Motion & Fitness',
  why: 'The phone keeps its barometer behind this permission.',
};

interface WelcomeProps {
  onContinue: () => void;
}

export function Welcome({ onContinue }: WelcomeProps) {
  const { primary, surface } = usePalette();
  const insets = useSafeAreaInsets();
  const needsMotion = useAppSelector(selectBarometerAccess) === 'notAsked';
  const permissions = needsMotion ? [LOCATION, NOTIFICATIONS, MOTION] : [LOCATION, NOTIFICATIONS];
  const [isAsking, setIsAsking] = useState(false);

  function ask() {
    setIsAsking(true);
    onContinue();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <Contours color={BRAND.contour} reach={0.4} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.picture}>
          <Figure role="heading" size={64} color={BRAND.summit}>
            Hypso
          </Figure>
          <Text variant="titleMedium" style={styles.promise}>
            An honest altimeter.{'\n'}No signal needed.
          </Text>
        </View>
        <View style={[styles.sheet, { backgroundColor: surface }]}>
          {permissions.map(({ icon, title, why }) => (
            <View key={title} accessible style={styles.reason}>
              <Icon source={icon} size={24} color={primary} />
              <View style={styles.words}>
                <Text variant="titleMedium">{title}</Text>
                <Caption>{why}</Caption>
              </View>
            </View>
          ))}
          <Caption>
            There is no account. Only a rough position and the places you search for leave the
            phone, to get forecasts.
          </Caption>
        </View>
      </ScrollView>
      <View
        style={[
          styles.footer,
          { backgroundColor: surface, paddingBottom: SPACE.l + insets.bottom },
        ]}
      >
        <Button label="Continue" isDisabled={isAsking} onPress={ask} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BRAND.ground },
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACE.xl },
  promise: { color: BRAND.summit },
  sheet: {
    gap: SPACE.l,
    padding: SPACE.xl,
    paddingBottom: SPACE.s,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  footer: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.s },
  reason: { flexDirection: 'row', gap: SPACE.l },
  words: { flex: 1 },
});
