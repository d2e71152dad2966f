import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/layout';

interface RowProps {
  children: ReactNode;
  /** The least width of a cell at the normal text size. */
  cellWidth?: number;
}

/** Equal cells side by side, which wrap on a narrow phone or with large text. */
export function Row({ children, cellWidth = 132 }: RowProps) {
  const flexBasis = cellWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          isValidElement(child) && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  cell: { flexGrow: 1, flexShrink: 1 },
});
