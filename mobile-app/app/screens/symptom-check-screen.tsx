import { useState } from 'react';
import { Footnote } from '@/features/shared/components/footnote';
import { Screen } from '@/features/shared/components/screen';
import { toastIfUnsaved } from '@/features/shared/components/toast';
import { useAppNavigation } from '@/features/shared/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { type Answers, checkSymptoms, selectChecks } from '@/features/sickness-risk';
import { SymptomForm } from '@/features/sickness-risk/components/symptom-form';
import { SymptomResult } from '@/features/sickness-risk/components/symptom-result';
import { SosButton } from '@/features/sos/components/sos-button';

export function SymptomCheckScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const latestCheck = useAppSelector((state) => selectChecks(state).at(-1));
  const [step, setStep] = useState<'questions' | 'result'>('questions');

  function submit(answers: Answers) {
    void dispatch(checkSymptoms(answers)).then(toastIfUnsaved);
    setStep('result');
  }

  // The key starts the result at its top, however far the questions were scrolled.
  return (
    <Screen key={step} title="Symptom check" actions={<SosButton />}>
      {step === 'result' && latestCheck ? (
        <SymptomResult
          check={latestCheck}
          onSos={() => navigation.navigate('Sos')}
          onDone={() => navigation.goBack()}
        />
      ) : (
        <SymptomForm onSubmit={submit} />
      )}
      <Footnote>
        The questions follow the Lake Louise score. This is no diagnosis: if in doubt, get medical
        help.
      </Footnote>
    </Screen>
  );
}
