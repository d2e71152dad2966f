import type { GestureResponderEvent } from 'react-native';

// Cold hands tap twice, and the second tap would land on whatever the first one brought up. So for a
// moment after a tap has done something, every control ignores another tap on that spot.
//
// Only the press is dropped, never the touch, so scrolling and selecting text work as usual.

/** How far apart the two taps of a double tap can land. */
export const SAME_SPOT_DP = 40;

const IGNORED_FOR_MS = 600;

interface Spot {
  x: number;
  y: number;
}

let justTapped: Spot | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const isSameSpot = (a: Spot, b: Spot) => Math.hypot(a.x - b.x, a.y - b.y) <= SAME_SPOT_DP;

/** Runs the action of a tap on this spot of the screen, unless the tap is a second one. */
export function actOnTap(spot: Spot, action: () => void) {
  if (justTapped && isSameSpot(justTapped, spot)) return;

  justTapped = spot;
  clearTimeout(timer);
  timer = setTimeout(() => {
    justTapped = null;
  }, IGNORED_FOR_MS);
  action();
}

/** Does the same for a press. One by TalkBack or a keyboard has no spot, and always counts. */
export function actOnPress(event: GestureResponderEvent | undefined, action: () => void) {
  const x = event?.nativeEvent.pageX;
  const y = event?.nativeEvent.pageY;
  if (x === undefined || y === undefined) action();
  else actOnTap({ x, y }, action);
}

/** Makes an `onPress`. `Touchable` and the other shared controls do this already. */
export const ignoringSecondTap = (action: () => void) => (event?: GestureResponderEvent) =>
  actOnPress(event, action);
