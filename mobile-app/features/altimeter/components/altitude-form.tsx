import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Units } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { parseAltitude } from '../utils/parse-altitude';
import { AltitudeField } from './altitude-field';

interface AltitudeFormProps {
  label: string;
  submitLabel: string;
  units: Units;
  /** Why no altitude can be taken just now. It shows for as long as it is given. */
  refusal?: string;
  onSubmit: (altitudeM: number) => void;
}

export function AltitudeForm({ label, submitLabel, units, refusal, onSubmit }: AltitudeFormProps) {
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();

  function submit() {
    if (refusal !== undefined) return;

    const parsed = parseAltitude(text, units);
    setProblem(parsed.problem);
    if (parsed.value === undefined) return;
    Keyboard.dismiss();
    onSubmit(parsed.value);
  }

  return (
    <>
      <AltitudeField
        label={label}
        units={units}
        value={text}
        problem={refusal ?? problem}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} isDisabled={refusal !== undefined} onPress={submit} />
    </>
  );
}
