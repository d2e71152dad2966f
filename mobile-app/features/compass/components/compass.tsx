import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { FIGURE_SIZE } from '@/constants/typography';
import { selectNoFixReason } from '@/features/position';
import { selectNorth, type Settings, settingsChanged } from '@/features/settings';
import { DASH, hasSensor } from '@/features/shared';
import { Figure } from '@/features/shared/components/figure';
import { Notice } from '@/features/shared/components/notice';
import { Segments } from '@/features/shared/components/segments';
import { Label } from '@/features/shared/components/text';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { useCompass } from '../hooks/use-compass';
import { Dial } from './dial';

const NORTHS: { value: Settings['north']; label: string }[] = [
  { value: 'magnetic', label: 'Magnetic' },
  { value: 'true', label: 'True' },
];

const hasCompass = () => hasSensor('magnetometer');

function LiveCompass() {
  const dispatch = useAppDispatch();
  const north = useAppSelector(selectNorth);
  const noFixReason = useAppSelector(selectNoFixReason);
  const { dialDeg, heading, isTrue, isDisturbed } = useCompass(north === 'true');
  const reference = isTrue ? 'From true north' : 'From magnetic north';

  return (
    <>
      <Segments
        choices={NORTHS}
        chosen={north}
        onChoose={(chosen) => dispatch(settingsChanged({ north: chosen }))}
      />
      {isDisturbed && (
        <Notice
          title="Magnetic interference"
          message="The heading may be wrong. Move away from magnets and metal, then wave the phone in a figure of eight."
        />
      )}
      {north === 'true' && !isTrue && (
        <Notice
          title="True north needs your position"
          message={`${noFixReason}, so the heading is still magnetic.`}
        />
      )}
      <View style={styles.instrument}>
        <Figure size={FIGURE_SIZE.large}>{heading ?? DASH}</Figure>
        <Label>{heading === null ? 'Waiting for the compass' : reference}</Label>
        {heading !== null && <Dial angleDeg={dialDeg} />}
      </View>
    </>
  );
}

export function Compass() {
  const isAvailable = useLoaded(hasCompass);
  if (isAvailable === false) {
    return (
      <Notice
        title="This phone has no compass"
        message="It lacks the magnetic sensor that a heading needs."
      />
    );
  }
  return isAvailable && <LiveCompass />;
}

const styles = StyleSheet.create({
  instrument: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
