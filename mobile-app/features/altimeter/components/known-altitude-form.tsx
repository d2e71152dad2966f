import { useState } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '@/app/store-types';
import { selectUnits } from '@/features/settings';
import { formatLength, vibrate } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { ConfirmDialog } from '@/features/shared/components/confirm-dialog';
import { Panel } from '@/features/shared/components/panel';
import { Caption } from '@/features/shared/components/text';
import { showToast, toastIfUnsaved } from '@/features/shared/components/toast';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import {
  selectCalibrationRefusal,
  selectContradictingAltitude,
  selectKnownAltitudeLife,
  selectKnownTs,
} from '../calibration-selectors';
import { returnToAutomatic, setKnownAltitude } from '../services/known-altitude-service';
import type { Altitude } from '../utils/altitude';
import { formatAltitude } from '../utils/format-altitude';
import { AltitudeForm } from './altitude-form';

export function KnownAltitudeForm() {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const units = useAppSelector(selectUnits);
  const refusal = useAppSelector(selectCalibrationRefusal);
  const hasKnownAltitude = useAppSelector(selectKnownTs) !== null;
  const life = useAppSelector(selectKnownAltitudeLife);
  const [doubt, setDoubt] = useState<{ altitudeM: number; shown: Altitude } | null>(null);

  function calibrate(altitudeM: number) {
    setDoubt(null);
    showToast(`Altitude set to ${formatLength(altitudeM, units)}`);
    void dispatch(vibrate('success'));
    void dispatch(setKnownAltitude(altitudeM)).then(toastIfUnsaved);
  }

  function submit(altitudeM: number) {
    const shown = selectContradictingAltitude(store.getState(), altitudeM);
    if (shown === null) calibrate(altitudeM);
    else setDoubt({ altitudeM, shown });
  }

  return (
    <Panel title="Set a known altitude">
      <Caption>Take it from a signpost, a hut or a map, while you stand there. {life}</Caption>
      <AltitudeForm
        label="Known altitude"
        submitLabel="Set altitude"
        units={units}
        refusal={refusal}
        onSubmit={submit}
      />
      {hasKnownAltitude && (
        <Button
          kind="tonal"
          label="Back to automatic"
          onPress={() => void dispatch(returnToAutomatic()).then(toastIfUnsaved)}
        />
      )}
      {doubt && (
        <ConfirmDialog
          title="That is far from the reading"
          message={`Hypso puts you at ${formatAltitude(doubt.shown, units)}. Check that feet and metres are not mixed up.`}
          confirmLabel={`Use ${formatLength(doubt.altitudeM, units)}`}
          onConfirm={() => calibrate(doubt.altitudeM)}
          onCancel={() => setDoubt(null)}
        />
      )}
    </Panel>
  );
}
