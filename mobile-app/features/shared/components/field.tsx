import { View } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';
import { useAnnouncement } from '../hooks/use-announcement';
import { usePalette } from '../hooks/use-palette';

export interface FieldProps extends Omit<TextInputProps, 'error' | 'ref'> {
  label: string;
  problem?: string;
}

export function Field({ label, problem, ...props }: FieldProps) {
  useAnnouncement(problem);
  const { isDark } = usePalette();
  const hasProblem = problem !== undefined;
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={hasProblem}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...props}
      />
      {hasProblem && (
        <HelperText type="error" role="alert">
          {problem}
        </HelperText>
      )}
    </View>
  );
}
