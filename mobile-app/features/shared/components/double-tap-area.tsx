import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDoubleTap } from '../hooks/use-gestures';

interface DoubleTapAreaProps {
  testId: string;
  onDoubleTap: () => void;
  children: ReactNode;
}

export function DoubleTapArea({ testId, onDoubleTap, children }: DoubleTapAreaProps) {
  const doubleTap = useDoubleTap(testId, onDoubleTap);
  return (
    <GestureDetector gesture={doubleTap}>
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
