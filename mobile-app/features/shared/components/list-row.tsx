import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '../hooks/use-palette';
import { Body, Caption } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: string;
  /** What ends a row that cannot be pressed. */
  end?: ReactNode;
  /** What ends a row that can. */
  arrowIcon?: string;
  onPress?: () => void;
}

/** Screen readers call Paper's list item disabled unless it can be pressed. This one is just text. */
export function ListRow({
  title,
  description,
  icon,
  end,
  arrowIcon = 'chevron-right',
  onPress,
}: ListRowProps) {
  const { mutedText } = usePalette();
  const row = (
    <View style={styles.row}>
      {icon !== undefined && <Icon source={icon} size={24} color={mutedText} />}
      <View accessible={!onPress} style={styles.words}>
        <Body>{title}</Body>
        {description !== undefined && <Caption>{description}</Caption>}
      </View>
      {onPress ? <Icon source={arrowIcon} size={24} color={mutedText} /> : end}
    </View>
  );
  if (!onPress) return row;
  return (
    <Touchable role="button" onPress={onPress}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZE + SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
  },
  words: { flex: 1 },
});
