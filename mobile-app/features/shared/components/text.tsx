import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { usePalette } from '../hooks/use-palette';

interface TextProps {
  children: ReactNode;
}

export function Label({ children }: TextProps) {
  const { mutedText } = usePalette();
  return (
    <Text variant="labelLarge" style={{ color: mutedText }}>
      {children}
    </Text>
  );
}

export function Body({ children }: TextProps) {
  return <Text variant="bodyLarge">{children}</Text>;
}

export function Caption({ children }: TextProps) {
  const { mutedText } = usePalette();
  return (
    <Text variant="bodyMedium" style={{ color: mutedText }}>
      {children}
    </Text>
  );
}

interface BulletsProps {
  items: string[];
}

export function Bullets({ items }: BulletsProps) {
  return items.map((item) => (
    <View key={item} style={styles.bullet}>
      <Text variant="bodyLarge" aria-hidden>
        •
      </Text>
      <Text variant="bodyLarge" style={styles.item}>
        {item}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  bullet: { flexDirection: 'row', gap: SPACE.s },
  item: { flex: 1 },
});
