import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { CARD_RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '../hooks/use-palette';

const CLEAR_OF_TAB_BAR = 80;

export function showToast(message: string) {
  Toast.show({ type: 'plain', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Says so if a change could not be stored. */
export function toastIfUnsaved(isSaved: boolean) {
  if (!isSaved) showToast('That could not be saved. The dashboard says why.');
}

export function ToastHost() {
  const { text, background } = usePalette();
  const config: ToastConfig = {
    plain: ({ text1 }) => (
      <View style={[styles.toast, { backgroundColor: text }]}>
        <Text variant="bodyLarge" style={{ color: background }}>
          {text1}
        </Text>
      </View>
    ),
  };
  return (
    <Toast
      type="plain"
      config={config}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + CLEAR_OF_TAB_BAR}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    borderRadius: CARD_RADIUS,
    marginHorizontal: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
});
