import { Dialog, Portal } from 'react-native-paper';
import { ChoiceList, type ChoiceListProps } from './choice-list';

interface ChoiceDialogProps<Value> extends ChoiceListProps<Value> {
  title: string;
  /** Called after a choice too. */
  onClose: () => void;
}

export function ChoiceDialog<Value extends string | number>({
  title,
  onClose,
  onChoose,
  ...list
}: ChoiceDialogProps<Value>) {
  function choose(value: Value) {
    onChoose(value);
    onClose();
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onClose}>
        <Dialog.Title maxFontSizeMultiplier={1.2}>{title}</Dialog.Title>
        <Dialog.Content>
          <ChoiceList {...list} onChoose={choose} />
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}
