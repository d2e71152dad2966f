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
  const { fontScale } = useWindowDimensions();
  const flexBasis = cellWidth * fontScale;

  const cells = Children.map(children, (child) => {
    // A child that a condition has left out gets no cell.
    if (!isValidElement(child)) return null;
    return <View style={[styles.cell, { flexBasis }]}>{child}</View>;
  });
  return <View style={styles.row}>{cells}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  cell: { flexGrow: 1, flexShrink: 1 },
});
