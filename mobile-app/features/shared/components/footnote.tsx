import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Caption } from './text';

interface FootnoteProps {
  children: ReactNode;
}

/** Small print that stands between panels. */
export function Footnote({ children }: FootnoteProps) {
  return (
    <View style={styles.footnote}>
      <Caption>{children}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
});
