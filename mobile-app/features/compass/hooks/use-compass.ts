import { useCallback, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATION_MS } from '@/constants/motion';
import { selectIsLocationAllowed } from '@/features/position';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { useWhileInView } from '@/features/shared/hooks/use-while-in-view';
import {
  watchDeclination,
  watchDisturbance,
  watchMagneticHeading,
} from '../services/compass-service';
import { formatHeading, shortestTurnDeg } from '../utils/heading';

const TURN = { duration: DURATION_MS.medium, easing: Easing.out(Easing.quad) };

/** Until the declination is known, the heading stays magnetic and `isTrue` stays false. */
export function useCompass(wantsTrueNorth: boolean) {
  const dispatch = useAppDispatch();
  const canBeTrue = useAppSelector(selectIsLocationAllowed) && wantsTrueNorth;
  const declinationDeg = useRef<number | null>(null);
  const dialDeg = useSharedValue(0);
  const [heading, setHeading] = useState<string | null>(null);
  const [isTrue, setIsTrue] = useState(false);
  const [isDisturbed, setIsDisturbed] = useState(false);

  useWhileInView(
    useCallback(() => {
      declinationDeg.current = null;
      if (!canBeTrue) return undefined;
      return dispatch(watchDeclination((degrees) => (declinationDeg.current = degrees)));
    }, [canBeTrue, dispatch]),
  );

  useWhileInView(
    useCallback(() => {
      function show(magneticDeg: number) {
        const headingDeg = magneticDeg + (declinationDeg.current ?? 0);
        // The dial's angle is never wrapped, so it turns the short way past north.
        const fromDeg = dialDeg.get();
        dialDeg.set(withTiming(fromDeg + shortestTurnDeg(fromDeg, -headingDeg), TURN));
        setHeading(formatHeading(headingDeg));
        setIsTrue(declinationDeg.current !== null);
      }
      return dispatch(watchMagneticHeading(show));
    }, [dialDeg, dispatch]),
  );

  useWhileInView(useCallback(() => dispatch(watchDisturbance(setIsDisturbed)), [dispatch]));

  return { dialDeg, heading, isTrue, isDisturbed };
}
