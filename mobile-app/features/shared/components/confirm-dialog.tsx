import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { Button } from './button';
import { Body } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Title maxFontSizeMultiplier={1.2}>{title}</Dialog.Title>
        <Dialog.Content style={styles.content}>
          <Body>{message}</Body>
          <Button label={confirmLabel} onPress={onConfirm} />
          <Button kind="text" label="Cancel" onPress={onCancel} />
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.m },
});
