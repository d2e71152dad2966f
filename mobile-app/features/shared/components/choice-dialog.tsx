import { ChoiceList, type ChoiceListProps } from './choice-list';
import { Dialog } from './dialog';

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
    <Dialog title={title} onClose={onClose}>
      <ChoiceList {...list} onChoose={choose} />
    </Dialog>
  );
}
