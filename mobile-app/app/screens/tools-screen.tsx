import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { PlainRoute } from '@/config/routes';
import { SPACE } from '@/constants/layout';
import { selectHike, selectIsRecording } from '@/features/hiking';
import { selectIsPro } from '@/features/pro';
import { Panel } from '@/features/shared/components/panel';
import { Row } from '@/features/shared/components/row';
import { Screen } from '@/features/shared/components/screen';
import { Caption } from '@/features/shared/components/text';
import { Touchable } from '@/features/shared/components/touchable';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { SosButton } from '@/features/sos/components/sos-button';
import type { RootState } from '../store-types';

function selectHikeCaption(state: RootState): string {
  if (!selectHike(state)) return 'Pace, distance, gain';
  return selectIsRecording(state) ? 'Under way' : 'Paused';
}

interface ToolProps {
  title: string;
  caption: string;
  icon: string;
  route: PlainRoute;
}

function Tool({ title, caption, icon, route }: ToolProps) {
  const navigation = useAppNavigation();
  return (
    <Panel padding="none" style={styles.grow}>
      <Touchable
        role="button"
        aria-label={title}
        accessibilityHint={caption}
        onPress={() => navigation.navigate(route)}
        style={styles.grow}
      >
        <View style={styles.tool}>
          <Icon source={icon} size={36} color={usePalette().primary} />
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          <Caption>{caption}</Caption>
        </View>
      </Touchable>
    </Panel>
  );
}

export function ToolsScreen() {
  const isPro = useAppSelector(selectIsPro);
  const hikeCaption = useAppSelector(selectHikeCaption);
  return (
    <Screen isTab title="Tools" actions={<SosButton />}>
      <Row>
        <Tool title="Hiking" caption={hikeCaption} icon="hiking" route="Hiking" />
        <Tool
          title="Altitude Safety"
          caption="Risk and signs"
          icon="heart-pulse"
          route="AltitudeSafety"
        />
        <Tool title="Compass" caption="True or magnetic" icon="compass-outline" route="Compass" />
        <Tool title="Level" caption="Tilt on two axes" icon="spirit-level" route="Level" />
        <Tool title="Weather" caption="Wind, UV, clothing" icon="weather-windy" route="Weather" />
        <Tool
          title="Weather Trend"
          caption={isPro ? 'From the barometer' : 'Comes with Pro'}
          icon="chart-line"
          route={isPro ? 'WeatherTrend' : 'Paywall'}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tool: { padding: SPACE.l },
  title: { marginTop: SPACE.xl },
});
