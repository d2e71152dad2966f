import { useState } from 'react';
import { IconAction } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { toastIfUnsaved } from './toast';

interface DeleteActionProps {
  what: string;
  /** Resolves to whether it was deleted. */
  onDelete: () => Promise<boolean>;
}

export function DeleteAction({ what, onDelete }: DeleteActionProps) {
  const [isAsking, setIsAsking] = useState(false);

  function confirm() {
    setIsAsking(false);
    void onDelete().then(toastIfUnsaved);
  }

  return (
    <>
      <IconAction
        icon="delete-outline"
        label={`Delete ${what}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={`Delete ${what}?`}
          message="This cannot be undone."
          confirmLabel="Delete"
          onConfirm={confirm}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
