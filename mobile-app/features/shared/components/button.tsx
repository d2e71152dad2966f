import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text } from 'react-native-paper';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '../hooks/use-palette';
import { ignoringSecondTap } from './second-tap';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'main' | 'tonal' | 'text' | 'danger';
  icon?: string;
  isDisabled?: boolean;
}

/** Paper's button is 40 dp tall and cuts its label at one line. This one is 48, and wraps. */
export function Button({ label, onPress, kind = 'main', icon, isDisabled = false }: ButtonProps) {
  const palette = usePalette();
  const looks = {
    main: { ground: palette.primary, ink: palette.onFill },
    tonal: { ground: palette.tint, ink: palette.primary },
    text: { ground: 'transparent', ink: palette.primary },
    danger: { ground: palette.danger, ink: palette.onFill },
    disabled: { ground: palette.border, ink: palette.mutedText },
  };
  const { ground, ink } = looks[isDisabled ? 'disabled' : kind];

  return (
    <Touchable
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: ground }]}
    >
      <View style={styles.content}>
        {icon !== undefined && <Icon source={icon} size={20} color={ink} />}
        <Text variant="titleMedium" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconActionProps {
  icon: string;
  label: string;
  onPress: () => void;
}

export function IconAction({ icon, label, onPress }: IconActionProps) {
  return (
    <IconButton
      icon={icon}
      size={22}
      accessibilityLabel={label}
      onPress={ignoringSecondTap(onPress)}
      style={styles.iconAction}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TARGET_SIZE / 2 },
  content: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconAction: { width: TARGET_SIZE, height: TARGET_SIZE, borderRadius: TARGET_SIZE / 2, margin: 0 },
});
