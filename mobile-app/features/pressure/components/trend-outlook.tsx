import type { RootState } from '@/app/store-types';
import { selectUnits } from '@/features/settings';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Body, Label } from '@/features/shared/components/text';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectTrend } from '../pressure-selectors';
import { describeTrend, TREND_NAMES } from '../utils/trend-wording';

function selectTexts(state: RootState) {
  const trend = selectTrend(state);
  return { name: TREND_NAMES[trend.label], description: describeTrend(trend, selectUnits(state)) };
}

export function TrendOutlook() {
  const { name, description } = useAppSelector(selectTexts);
  return (
    <Panel accessible>
      <Label>Outlook</Label>
      <Figure>{name}</Figure>
      <Body>{description}</Body>
    </Panel>
  );
}
