import { useState } from 'react';
import { Button } from '@/features/shared/components/button';
import { ChoiceList } from '@/features/shared/components/choice-list';
import { Footnote } from '@/features/shared/components/footnote';
import { Notice } from '@/features/shared/components/notice';
import { Panel } from '@/features/shared/components/panel';
import { Bullets } from '@/features/shared/components/text';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectIsPro } from '../entitlement-slice';
import { type PaywallProblem, usePaywall } from '../hooks/use-paywall';

const FEATURES = [
  'SOS by text to your contacts, pinned on the dashboard',
  'Sickness risk that knows your history',
  'Weather trend and alerts from the barometer',
  'Personal feels-like, comfort log and UV tips',
  'Pace guidance for your activity',
  'Your choice of dashboard slots',
  'Three more themes, one for night vision',
];

const PROBLEMS: Record<PaywallProblem, { title: string; message: string }> = {
  noStore: {
    title: 'The store is unavailable',
    message: 'Pro cannot be bought in this version of Hypso.',
  },
  storeFailed: {
    title: 'The store did not answer, or refused',
    message: 'Check your connection and try again.',
  },
  notSubscribed: {
    title: 'No subscription found',
    message: 'This store account has no active Hypso Pro.',
  },
};

export function Paywall() {
  const isPro = useAppSelector(selectIsPro);
  const { plans, isBusy, problem, reloadPlans, subscribe, restore } = usePaywall();
  const [chosenId, setChosenId] = useState<string>();
  const planId = chosenId ?? plans[0]?.id;
  const canReload = problem === 'storeFailed' && plans.length === 0;

  return (
    <>
      <Panel title={isPro ? 'Pro is active' : 'What Pro adds'}>
        <Bullets items={FEATURES} />
      </Panel>
      {problem && (
        <Notice
          {...PROBLEMS[problem]}
          action={canReload ? { label: 'Try again', onPress: reloadPlans } : undefined}
        />
      )}
      {!isPro && planId !== undefined && (
        <>
          <Panel padding="none">
            <ChoiceList
              choices={plans.map(({ id, price, period }) => ({
                value: id,
                label: `${price} a ${period}`,
              }))}
              chosen={planId}
              onChoose={setChosenId}
            />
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
    </>
  );
}
