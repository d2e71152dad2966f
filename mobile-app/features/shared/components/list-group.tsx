import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Panel } from './panel';
import { Label } from './text';

interface ListGroupProps {
  title: string;
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps) {
  return (
    <View>
      <View accessible role="heading" style={styles.title}>
        <Label>{title}</Label>
      </View>
      <Panel padding="none">{children}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
