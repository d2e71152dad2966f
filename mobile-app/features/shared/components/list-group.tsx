import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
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
      <View role="heading" style={styles.title}>
        <Label>{title}</Label>
      </View>
      <Panel padding="none">{children}</Panel>
    </View>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  icon?: string;
  end?: ReactNode;
  onPress?: () => void;
}

/** A row that can be pressed ends in a chevron, unless it is given another end. */
export function ListRow({ title, description, icon, end, onPress }: ListRowProps) {
  const words = (
    <List.Item
      title={title}
      description={description}
      titleNumberOfLines={3}
      descriptionNumberOfLines={4}
      role={onPress && 'button'}
      onPress={onPress}
      left={(props) => icon !== undefined && <List.Icon {...props} icon={icon} />}
      right={(props) => onPress && !end && <List.Icon {...props} icon="chevron-right" />}
      style={styles.words}
    />
  );
  return (
    <View style={styles.row}>
      {words}
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingRight: SPACE.m },
});
