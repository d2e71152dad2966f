import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';
import { CARD_RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '../hooks/use-palette';

interface PanelProps extends ViewProps {
  title?: string;
  /** `tight` suits a few lines about one reading, and `none` suits rows that pad themselves. */
  padding?: 'roomy' | 'tight' | 'none';
}

export function Panel({ title, padding = 'roomy', style, children, ...props }: PanelProps) {
  const { surface, border } = usePalette();
  return (
    <View
      {...props}
      style={[
        styles.panel,
        styles[padding],
        { backgroundColor: surface, borderColor: border },
        style,
      ]}
    >
      {title !== undefined && (
        <Text variant="titleMedium" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden' },
  roomy: { padding: SPACE.l, gap: SPACE.s },
  tight: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s + 2 },
  none: {},
  title: { fontWeight: '700' },
});
