import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Button } from './button';
import { Dialog } from './dialog';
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
    <Dialog title={title} onClose={onCancel}>
      <View style={styles.content}>
        <Body>{message}</Body>
        <Button label={confirmLabel} onPress={onConfirm} />
        <Button kind="text" label="Cancel" onPress={onCancel} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.m },
});
