import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '../hooks/use-app-navigation';
import { ConfirmDialog } from './confirm-dialog';

interface UnsavedGuardProps {
  hasUnsavedText: boolean;
}

/** Asks before the screen is left with text that was typed and not saved. */
export function UnsavedGuard({ hasUnsavedText }: UnsavedGuardProps) {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="What you typed will be lost."
      confirmLabel="Leave"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
