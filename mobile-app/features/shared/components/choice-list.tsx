import { StyleSheet } from 'react-native';
import { RadioButton } from 'react-native-paper';
import { TARGET_SIZE } from '@/constants/layout';
import { ignoringSecondTap } from './second-tap';

export interface ChoiceListProps<Value> {
  choices: { value: Value; label: string }[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
}

export function ChoiceList<Value extends string | number>({
  choices,
  chosen,
  onChoose,
}: ChoiceListProps<Value>) {
  return choices.map(({ value, label }) => (
    <RadioButton.Item
      key={value}
      mode="android"
      label={label}
      value={String(value)}
      status={value === chosen ? 'checked' : 'unchecked'}
      onPress={ignoringSecondTap(() => onChoose(value))}
      style={styles.choice}
    />
  ));
}

const styles = StyleSheet.create({
  choice: { minHeight: TARGET_SIZE },
});
