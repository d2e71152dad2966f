import { Platform } from 'react-native';
import type { Units } from '@/features/shared';
import { Field, type FieldProps } from '@/features/shared/components/field';

/** iOS's number pads have no minus sign. */
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface AltitudeFieldProps extends FieldProps {
  units: Units;
}

export function AltitudeField({ label, units, ...props }: AltitudeFieldProps) {
  return (
    <Field
      label={`${label} (${units.length})`}
      keyboardType={KEYBOARD}
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
