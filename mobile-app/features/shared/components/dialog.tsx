import { type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { ignoringSecondTap } from './second-tap';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Paper's dialog is an ordinary view, which a keyboard would cover. This one closes the keyboard of
 * the screen behind it, and stays above the keyboard of a field inside it.
 */
export function Dialog({ title, onClose, children }: DialogProps) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" accessibilityViewIsModal style={styles.fill}>
        {/* The dialog is positioned absolutely, so it would ignore its own parent's padding. */}
        <View style={styles.fill}>
          <PaperDialog visible onDismiss={ignoringSecondTap(onClose)} style={styles.dialog}>
            <PaperDialog.Title maxFontSizeMultiplier={1.2}>{title}</PaperDialog.Title>
            <ScrollView keyboardShouldPersistTaps="handled">
              <PaperDialog.Content>{children}</PaperDialog.Content>
            </ScrollView>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { maxHeight: '90%' },
});
