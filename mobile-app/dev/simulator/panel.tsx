import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton, MD3LightTheme } from 'react-native-paper';

interface SimulatorPanelProps {
  children: ReactNode;
}

/** One small button at the screen's edge, until it is opened. */
export function SimulatorPanel({ children }: SimulatorPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isOpen && (
        <ScrollView style={styles.sheet} contentContainerStyle={styles.controls}>
          {children}
        </ScrollView>
      )}
      <IconButton
        testID="simulator"
        mode="contained"
        size={16}
        icon={isOpen ? 'close' : 'flask-outline'}
        accessibilityLabel="Simulator"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: '28%', right: 0, margin: 0 },
  sheet: {
    position: 'absolute',
    top: '35%',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: MD3LightTheme.colors.elevation.level2,
  },
  controls: { gap: 8, padding: 12, paddingBottom: 48 },
});
