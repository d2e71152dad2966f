import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes it a target for a glove. */
export function SwitchRow({ isOn, onChange, ...words }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={words.title}
      accessibilityHint={words.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <View aria-hidden style={styles.picture}>
        <ListRow {...words} end={<Switch value={isOn} />} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none', paddingRight: SPACE.xs },
});
