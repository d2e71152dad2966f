import { useState } from 'react';
import type { RootState } from '@/app/store-types';
import { AltitudeForm } from '@/features/altimeter/components/altitude-form';
import { selectUnits } from '@/features/settings';
import { Button } from '@/features/shared/components/button';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { Row } from '@/features/shared/components/row';
import { Caption } from '@/features/shared/components/text';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectLastDay } from '../risk-slice';
import { answerYesterday } from '../services/risk-service';
import { describeYesterday } from '../utils/wording';

function selectTexts(state: RootState) {
  const { yesterday } = selectLastDay(state);
  return {
    basis: describeYesterday(yesterday, selectUnits(state)),
    isAnswered: yesterday.basis === 'answer',
  };
}

/** Shown only while the record cannot say. */
export function YesterdayQuestion() {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const { basis, isAnswered } = useAppSelector(selectTexts);
  const [step, setStep] = useState<'resting' | 'changing' | 'typing'>('resting');

  function answer(altitudeM: number | null) {
    dispatch(answerYesterday(altitudeM));
    setStep('resting');
  }

  if (basis === null) return null;
  if (isAnswered && step === 'resting') {
    return (
      <Panel padding="none">
        <ListRow
          title={basis}
          description="Your answer. Tap to change it."
          onPress={() => setStep('changing')}
        />
      </Panel>
    );
  }
  return (
    <Panel title="How high were you this time yesterday?">
      <Caption>{basis}</Caption>
      <Row cellWidth={100}>
        <Button kind="tonal" label="Here" onPress={() => answer(null)} />
        <Button kind="tonal" label="Sea level" onPress={() => answer(0)} />
        {step !== 'typing' && (
          <Button kind="tonal" label="Other" onPress={() => setStep('typing')} />
        )}
      </Row>
      {step === 'typing' && (
        <AltitudeForm
          label="Altitude yesterday"
          submitLabel="Use this altitude"
          units={units}
          onSubmit={answer}
        />
      )}
    </Panel>
  );
}
