import { useState } from 'react';
import { Button } from '@/features/shared/components/button';
import { ConfirmDialog } from '@/features/shared/components/confirm-dialog';
import { Footnote } from '@/features/shared/components/footnote';
import { Row } from '@/features/shared/components/row';
import { showToast } from '@/features/shared/components/toast';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectCanRecord, selectHike } from '../hiking-slice';
import { selectStatusText } from '../hiking-texts';
import { pauseHike, resumeHike, startHike, stopHike } from '../services/hike-service';

interface HikeControlsProps {
  onSaved: (hikeId: string) => void;
}

export function HikeControls({ onSaved }: HikeControlsProps) {
  const dispatch = useAppDispatch();
  const state = useAppSelector((root) => selectHike(root)?.state);
  const canRecord = useAppSelector(selectCanRecord);
  const status = useAppSelector(selectStatusText);
  const [isAsking, setIsAsking] = useState(false);

  async function stop() {
    setIsAsking(false);
    const hike = await dispatch(stopHike());
    if (hike) onSaved(hike.id);
    else showToast('The hike could not be saved, so it is paused.');
  }

  if (!state) {
    return (
      <>
        <Button
          icon="play"
          label="Start"
          isDisabled={!canRecord}
          onPress={() => void dispatch(startHike())}
        />
        <Footnote>{status}</Footnote>
      </>
    );
  }
  return (
    <>
      <Row>
        {state === 'running' ? (
          <Button icon="pause" label="Pause" onPress={() => void dispatch(pauseHike())} />
        ) : (
          <Button
            icon="play"
            label="Resume"
            isDisabled={!canRecord}
            onPress={() => void dispatch(resumeHike())}
          />
        )}
        <Button kind="tonal" icon="stop" label="Stop" onPress={() => setIsAsking(true)} />
      </Row>
      <Footnote>{status}</Footnote>
      {isAsking && (
        <ConfirmDialog
          title="Stop this hike?"
          message="It is saved, and cannot be resumed."
          confirmLabel="Stop and save"
          onConfirm={() => void stop()}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
