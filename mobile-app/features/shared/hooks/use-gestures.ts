import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { actOnTap, SAME_SPOT_DP } from '../components/second-tap';

/** The native default of 200 ms is too quick for cold or gloved hands. */
const LONGEST_TAP_GAP_MS = 350;

// Without `runOnJS`, a callback that navigates or dispatches would crash on the UI thread.

/** Two taps on a control are no double tap: the first one has pressed it. */
export const useDoubleTap = (testId: string, onDoubleTap: () => void) =>
  useMemo(
    () =>
      Gesture.Tap()
        .numberOfTaps(2)
        .maxDelay(LONGEST_TAP_GAP_MS)
        .maxDistance(SAME_SPOT_DP)
        .runOnJS(true)
        .withTestId(testId)
        .onStart(({ absoluteX, absoluteY }) =>
          actOnTap({ x: absoluteX, y: absoluteY }, onDoubleTap),
        ),
    [testId, onDoubleTap],
  );

export const useLongPress = (testId: string, onLongPress: () => void) =>
  useMemo(
    () => Gesture.LongPress().runOnJS(true).withTestId(testId).onStart(onLongPress),
    [testId, onLongPress],
  );
