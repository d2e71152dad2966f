import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootState } from '@/app/store-types';
import { SPACE } from '@/constants/layout';
import { selectAltitude } from '@/features/altimeter';
import { AltitudeForm } from '@/features/altimeter/components/altitude-form';
import { selectUnits } from '@/features/settings';
import { formatRoundLength } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { Dialog } from '@/features/shared/components/dialog';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectTrip } from '../night-selectors';
import { enterNight } from '../services/night-service';
import { LAST_NIGHT_QUESTION } from '../utils/advice';
import { isAssumed } from '../utils/night';
import { formatNight } from '../utils/wording';

function selectHereM(state: RootState) {
  const altitude = selectAltitude(state);
  return altitude?.isLive && !altitude.isInCabin ? Math.round(altitude.altitudeM) : undefined;
}

interface NightDialogProps {
  day: number;
  onClose: () => void;
}

export function NightDialog({ day, onClose }: NightDialogProps) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const { nights, lastNight } = useAppSelector(selectTrip);
  const hereM = useAppSelector(selectHereM);
  const [isTyping, setIsTyping] = useState(false);

  const night = nights.find((candidate) => candidate.day === day);
  const isLastNight = day === lastNight.day;

  function answer(altitudeM: number, isHome = false) {
    dispatch(enterNight({ day, altitudeM, isHome }));
    onClose();
  }

  const choices = (
    <>
      {night && isAssumed(night) && (
        <Button
          kind="tonal"
          label={`At ${formatRoundLength(night.altitudeM, units)}, as assumed`}
          onPress={() => answer(night.altitudeM)}
        />
      )}
      {hereM !== undefined && (
        <Button
          kind="tonal"
          label={`Here, at ${formatRoundLength(hereM, units)}`}
          onPress={() => answer(hereM)}
        />
      )}
      <Button kind="tonal" label="On low ground" onPress={() => answer(0)} />
      <Button kind="tonal" label="Type an altitude" onPress={() => setIsTyping(true)} />
      {hereM !== undefined && isLastNight && (
        <Button kind="tonal" label="I live this high" onPress={() => answer(hereM, true)} />
      )}
    </>
  );

  return (
    <Dialog
      title={isLastNight ? LAST_NIGHT_QUESTION : `Where did you sleep on ${formatNight(day)}?`}
      onClose={onClose}
    >
      <View style={styles.answers}>
        {isTyping ? (
          <AltitudeForm
            label="Altitude"
            submitLabel="Use this altitude"
            units={units}
            onSubmit={answer}
          />
        ) : (
          choices
        )}
        <Button kind="text" label="Cancel" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACE.s },
});
