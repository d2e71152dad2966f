import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { parseAltitude } from '@/features/altimeter';
import { AltitudeField } from '@/features/altimeter/components/altitude-field';
import {
  type Profile,
  profileChanged,
  selectStoredProfile,
  selectUnits,
} from '@/features/settings';
import { inLengthUnit, type Parsed, type Units } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { Field } from '@/features/shared/components/field';
import { ListGroup } from '@/features/shared/components/list-group';
import { SwitchRow } from '@/features/shared/components/switch-row';
import { Caption } from '@/features/shared/components/text';
import { showToast } from '@/features/shared/components/toast';
import { UnsavedGuard } from '@/features/shared/components/unsaved-guard';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { parseAge } from '../utils/parse-age';

const textsOf = ({ age, acclimatizedAltM }: Profile, units: Units) => ({
  age: age?.toString() ?? '',
  altitude: acclimatizedAltM === null ? '' : inLengthUnit(acclimatizedAltM, units).toFixed(0),
});

export function AltitudeProfileForm() {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectStoredProfile);
  const units = useAppSelector(selectUnits);
  const [edits, setEdits] = useState<{ age?: string; altitude?: string } | null>(null);
  const [problems, setProblems] = useState<{ age?: string; altitude?: string }>({});
  const texts = { ...textsOf(profile, units), ...edits };

  function submit() {
    const age = parseAge(texts.age);
    const altitude: Parsed<number | null> =
      texts.altitude.trim() === '' ? { value: null } : parseAltitude(texts.altitude, units);
    setProblems({ age: age.problem, altitude: altitude.problem });
    if (age.problem !== undefined || altitude.problem !== undefined) return;

    dispatch(profileChanged({ age: age.value, acclimatizedAltM: altitude.value }));
    setEdits(null);
    Keyboard.dismiss();
    showToast('Profile updated');
  }

  return (
    <ListGroup title="Altitude profile">
      <SwitchRow
        title="I have had altitude sickness"
        description="Raises the risk one step"
        isOn={profile.priorAMS}
        onChange={(priorAMS) => dispatch(profileChanged({ priorAMS }))}
      />
      <View style={styles.fields}>
        <AltitudeField
          label="Acclimatised to"
          units={units}
          value={texts.altitude}
          problem={problems.altitude}
          onChangeText={(altitude) => setEdits({ ...edits, altitude })}
        />
        <Caption>
          A height where you have lately slept several nights and felt well. Near it, the risk is
          one step lower. Clear it after your trip.
        </Caption>
        <Field
          label="Age"
          keyboardType="number-pad"
          value={texts.age}
          problem={problems.age}
          onChangeText={(age) => setEdits({ ...edits, age })}
        />
        <Caption>Age does not change the risk level.</Caption>
        <Button label="Save profile" onPress={submit} />
      </View>
      <UnsavedGuard hasUnsavedText={edits !== null} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.s, padding: SPACE.l, paddingTop: 0 },
});
