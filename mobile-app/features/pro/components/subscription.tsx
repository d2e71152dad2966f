import { selectBuild } from '@/features/shared';
import { LinkRow } from '@/features/shared/components/link-row';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectPlanEndText } from '../pro-texts';
import { Benefits } from './benefits';
import { ProEndingNotice } from './pro-ending-notice';

/** An active plan. It shows the cached entitlement and never calls billing, so it works offline. */
export function Subscription() {
  const planEnd = useAppSelector(selectPlanEndText);
  const { subscriptionsUrl } = useAppSelector(selectBuild);
  return (
    <>
      <ProEndingNotice />
      <Panel padding="none">
        <ListRow icon="check-decagram" title="Pro is active" description={planEnd} />
        {subscriptionsUrl !== null && (
          <LinkRow
            icon="credit-card-outline"
            title="Manage subscription"
            description="Change or cancel it in your app store"
            url={subscriptionsUrl}
          />
        )}
      </Panel>
      <Benefits title="What you have" />
    </>
  );
}
