import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

interface NumberFieldProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

/** Follows `value` until something is typed, which applies on leaving the field. */
export function NumberField({ label, value, onChange }: NumberFieldProps) {
  const [typed, setTyped] = useState<string | null>(null);

  function apply() {
    const number = Number.parseFloat(typed ?? '');
    if (Number.isFinite(number)) onChange(number);
    setTyped(null);
  }
  return (
    <TextInput
      dense
      label={label}
      accessibilityLabel={label}
      value={typed ?? value.toFixed(1)}
      onChangeText={setTyped}
      onBlur={apply}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, width: 130 },
});
