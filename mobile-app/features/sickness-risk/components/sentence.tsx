import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { usePalette } from '@/features/shared/hooks/use-palette';

interface SentenceProps {
  children: string;
  isEmergency: boolean;
}

/** The one sentence that matters now. */
export function Sentence({ children, isEmergency }: SentenceProps) {
  const { text, danger } = usePalette();
  return (
    <Text variant="titleMedium" style={[styles.sentence, { color: isEmergency ? danger : text }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  sentence: { fontWeight: '700', lineHeight: 22 },
});
