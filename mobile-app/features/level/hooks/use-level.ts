import { useCallback, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATION_MS } from '@/constants/motion';
import { DASH, formatNumber, type Vector, watchSteadied } from '@/features/shared';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { useWhileInView } from '@/features/shared/hooks/use-while-in-view';
import { bubblePlace, tiltOf } from '../utils/tilt';

const FLOAT = { duration: DURATION_MS.medium, easing: Easing.out(Easing.quad) };

export function useLevel() {
  const dispatch = useAppDispatch();
  const bubble = useSharedValue({ x: 0, y: 0 });
  const [sideways, setSideways] = useState(DASH);
  const [lengthways, setLengthways] = useState(DASH);

  useWhileInView(
    useCallback(() => {
      function show(up: Vector) {
        const tilt = tiltOf(up);
        bubble.set(withTiming(bubblePlace(tilt), FLOAT));
        setSideways(`${formatNumber(tilt.rightDeg, 1)}°`);
        setLengthways(`${formatNumber(tilt.topDeg, 1)}°`);
      }
      return dispatch(watchSteadied('accelerometer', show));
    }, [bubble, dispatch]),
  );

  return { bubble, sideways, lengthways };
}
