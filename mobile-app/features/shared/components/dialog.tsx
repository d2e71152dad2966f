import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: DialogProps) {
  return (
    <Portal>
      <PaperDialog visible onDismiss={onClose} style={styles.dialog}>
        <PaperDialog.Title maxFontSizeMultiplier={1.2}>{title}</PaperDialog.Title>
        <ScrollView>
          <PaperDialog.Content>{children}</PaperDialog.Content>
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%' },
});
