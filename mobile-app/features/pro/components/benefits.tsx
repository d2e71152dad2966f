import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { Panel } from '@/features/shared/components/panel';
import { usePalette } from '@/features/shared/hooks/use-palette';

const BENEFITS = [
  { icon: 'message-alert-outline', line: 'SOS texts to your contacts' },
  { icon: 'heart-pulse', line: 'Personal sickness risk' },
  { icon: 'chart-line', line: 'An offline weather trend' },
  { icon: 'sun-thermometer-outline', line: 'Your feels-like and UV tips' },
  { icon: 'speedometer', line: 'A pace for each activity' },
  { icon: 'view-dashboard-outline', line: 'A dashboard you choose' },
  { icon: 'palette-outline', line: 'Three more themes' },
];

interface BenefitsProps {
  title: string;
}

export function Benefits({ title }: BenefitsProps) {
  const { primary, tint } = usePalette();
  return (
    <Panel title={title}>
      {BENEFITS.map(({ icon, line }) => (
        <View key={line} style={styles.benefit}>
          <View style={[styles.badge, { backgroundColor: tint }]}>
            <Icon source={icon} size={20} color={primary} />
          </View>
          <Text variant="bodyLarge" style={styles.line}>
            {line}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  badge: { padding: SPACE.s, borderRadius: SPACE.m },
  line: { flex: 1 },
});
