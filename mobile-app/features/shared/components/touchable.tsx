import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { ignoringSecondTap } from './second-tap';

interface TouchableProps extends Omit<TouchableRippleProps, 'onPress' | 'ref'> {
  onPress: () => void;
}

/** Anything that can be tapped. Unlike Paper's own, it ignores the second tap of a double tap. */
export function Touchable({ onPress, ...props }: TouchableProps) {
  return <TouchableRipple {...props} onPress={ignoringSecondTap(onPress)} />;
}
