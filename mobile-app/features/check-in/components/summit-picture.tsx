import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { RootState } from '@/app/store-types';
import { SUNLIGHT } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { selectAltitude, selectAltitudeAge, selectNoAltitudeReason } from '@/features/altimeter';
import { AltitudeFigure } from '@/features/altimeter/components/altitude-figure';
import { selectCoordinateTexts, selectNoFixReason } from '@/features/position';
import { selectUnits } from '@/features/settings';
import { formatDateTime, selectNow } from '@/features/shared';
import { Contours } from '@/features/shared/components/contours';
import { Figure } from '@/features/shared/components/figure';
import { useAppSelector } from '@/features/shared/hooks/use-store';

const LARGEST_FIGURE = 200;

function selectTexts(state: RootState) {
  const coordinates = selectCoordinateTexts(state);
  return {
    altitudeNote: selectAltitude(state) ? selectAltitudeAge(state) : selectNoAltitudeReason(state),
    decimal: coordinates?.decimal ?? 'No position',
    dms: coordinates?.dms ?? selectNoFixReason(state),
    positionAge: coordinates?.age ?? null,
    timestamp: formatDateTime(selectNow(state), selectUnits(state)),
  };
}

interface SummitPictureProps {
  ref: Ref<View>;
}

/** What Capture saves. The view must be solid and not flattened away, or the capture fails. */
export function SummitPicture({ ref }: SummitPictureProps) {
  const { altitudeNote, decimal, dms, positionAge, timestamp } = useAppSelector(selectTexts);
  const { width } = useWindowDimensions();

  const line = (text: string | null, shareOfWidth: number) =>
    text !== null && (
      <Figure size={width * shareOfWidth} allowFontScaling={false}>
        {text}
      </Figure>
    );

  return (
    <View ref={ref} collapsable={false} testID="summit-picture" style={styles.picture}>
      <Contours color={SUNLIGHT.contour} reach={0.4} />
      <View style={styles.readings}>
        <AltitudeFigure largestSize={LARGEST_FIGURE} />
        {line(altitudeNote, 0.055)}
        <View style={styles.rule} />
        {line(decimal, 0.1)}
        <Text variant="titleLarge" allowFontScaling={false} style={{ fontSize: width * 0.055 }}>
          {dms}
        </Text>
        {line(positionAge, 0.055)}
      </View>
      {line(timestamp, 0.055)}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xl,
    backgroundColor: SUNLIGHT.background,
  },
  readings: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  rule: {
    width: 56,
    height: 4,
    marginTop: SPACE.s,
    marginBottom: SPACE.xl,
    backgroundColor: SUNLIGHT.text,
  },
});
