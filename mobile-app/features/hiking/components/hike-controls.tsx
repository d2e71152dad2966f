import { useState } from 'react';
import { selectLocationAccess } from '@/features/position';
import { Button } from '@/features/shared/components/button';
import { ConfirmDialog } from '@/features/shared/components/confirm-dialog';
import { Footnote } from '@/features/shared/components/footnote';
import { Row } from '@/features/shared/components/row';
import { showToast } from '@/features/shared/components/toast';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectHike } from '../hiking-slice';
import { pauseHike, resumeHike, startHike, stopHike } from '../services/hike-service';

interface HikeControlsProps {
  onSaved: (sessionId: string) => void;
}

export function HikeControls({ onSaved }: HikeControlsProps) {
  const dispatch = useAppDispatch();
  const state = useAppSelector((root) => selectHike(root)?.state);
  const canStart = useAppSelector(selectLocationAccess) === 'granted';
  const [isAsking, setIsAsking] = useState(false);

  async function stop() {
    setIsAsking(false);
    const session = await dispatch(stopHike());
    if (session) onSaved(session.id);
    else {
      showToast('The hike could not be saved, so it is paused. Free some storage and stop again.');
    }
  }

  if (!state) {
    return (
      <>
        <Button
          icon="play"
          label="Start"
          isDisabled={!canStart}
          onPress={() => void dispatch(startHike())}
        />
        <Footnote>
          {canStart ? 'No hike is running.' : 'A hike cannot start without precise location.'}
        </Footnote>
      </>
    );
  }
  return (
    <>
      <Row>
        {state === 'running' ? (
          <Button icon="pause" label="Pause" onPress={() => void dispatch(pauseHike())} />
        ) : (
          <Button icon="play" label="Resume" onPress={() => void dispatch(resumeHike())} />
        )}
        <Button kind="tonal" icon="stop" label="Stop" onPress={() => setIsAsking(true)} />
      </Row>
      <Footnote>
        {state === 'running'
          ? 'Recording. It goes on when you lock the phone, though pressure alerts may not.'
          : 'Paused. Nothing is counted, and a locked phone gives no alerts.'}
      </Footnote>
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
