import { useState } from 'react';
import type { Plan } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { ChoiceList } from '@/features/shared/components/choice-list';
import { Footnote } from '@/features/shared/components/footnote';
import { LinkLine } from '@/features/shared/components/link-line';
import { Notice } from '@/features/shared/components/notice';
import { Panel } from '@/features/shared/components/panel';
import { useLegalLinks } from '@/features/shared/hooks/use-legal-links';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { usePaywall } from '../hooks/use-paywall';
import { selectLapseText } from '../pro-texts';
import type { BillingProblem } from '../services/billing-service';
import { Benefits } from './benefits';

const PROBLEMS: Record<BillingProblem, { title: string; message: string }> = {
  unavailable: {
    title: 'The store is unavailable',
    message: 'Pro cannot be bought in this version of Hypso.',
  },
  failed: {
    title: 'The store did not answer, or refused',
    message: 'Check your connection and try again.',
  },
  notSubscribed: {
    title: 'No subscription found',
    message: 'This store account has no active Hypso Pro.',
  },
};

const asChoice = ({ id, price, period }: Plan) => ({ value: id, label: `${price} a ${period}` });

export function Paywall() {
  const { plans, isBusy, problem, reloadPlans, subscribe, restore } = usePaywall();
  const lapse = useAppSelector(selectLapseText);
  const legalLinks = useLegalLinks();
  const [chosenId, setChosenId] = useState<string>();
  const planId = chosenId ?? plans[0]?.id;
  const canReload = plans.length === 0 && problem !== 'unavailable';

  return (
    <>
      {lapse !== null && <Footnote>{lapse}</Footnote>}
      <Benefits title="What Pro adds" />
      {problem && (
        <Notice
          {...PROBLEMS[problem]}
          action={canReload ? { label: 'Try again', onPress: reloadPlans } : undefined}
        />
      )}
      {planId !== undefined && (
        <>
          <Panel padding="none">
            <ChoiceList choices={plans.map(asChoice)} chosen={planId} onChoose={setChosenId} />
          </Panel>
          <Button label="Subscribe" isDisabled={isBusy} onPress={() => subscribe(planId)} />
        </>
      )}
      <Button kind="tonal" label="Restore" isDisabled={isBusy} onPress={restore} />
      {isBusy && <Footnote>Waiting for the store…</Footnote>}
      <Footnote>
        A plan renews automatically until you cancel it in your app store. Altitude, sickness risk
        and SOS stay free.
      </Footnote>
      <LinkLine links={legalLinks} />
    </>
  );
}
