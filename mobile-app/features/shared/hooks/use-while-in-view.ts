import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectIsInFront } from '../runtime-slice';
import { useAppSelector } from './use-store';

/** Runs an effect while its screen is focused and the app is in front. Give it a stable function. */
export function useWhileInView(effect: Parameters<typeof useFocusEffect>[0]) {
  const isInFront = useAppSelector(selectIsInFront);
  const effectIfInFront = useCallback(
    () => (isInFront ? effect() : undefined),
    [isInFront, effect],
  );
  useFocusEffect(effectIfInFront);
}
