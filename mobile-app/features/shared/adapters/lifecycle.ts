import { AppState } from 'react-native';
import type { Lifecycle, Unsubscribe } from '@/features/shared/device';

/** iOS calls an app 'inactive' under a system sheet, where it is still on screen. */
export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

export function watchIsInFront(listener: (isInFront: boolean) => void): Unsubscribe {
  let wasInFront = isInFront();

  const subscription = AppState.addEventListener('change', () => {
    const isNowInFront = isInFront();
    if (isNowInFront === wasInFront) return;
    wasInFront = isNowInFront;
    listener(isNowInFront);
  });
  return () => subscription.remove();
}

export const lifecycle: Lifecycle = { isInFront, onChange: watchIsInFront };
