import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Body, Caption, Label } from '@/features/shared/components/text';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectTrendTexts } from '../pressure-texts';

export function TrendOutlook() {
  const { name, change, explanation } = useAppSelector(selectTrendTexts);
  return (
    <Panel accessible>
      <Label>Outlook from the pressure</Label>
      <Figure>{name}</Figure>
      {change !== null && <Body>{change}</Body>}
      <Caption>{explanation}</Caption>
    </Panel>
  );
}
