import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { DASH } from '@/features/shared';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Row } from '@/features/shared/components/row';
import { Body, Caption, Label } from '@/features/shared/components/text';
import type { GlowDay } from '../utils/forecast';

interface DayCardProps {
  day: GlowDay;
}

export function DayCard({ day }: DayCardProps) {
  const chances = [
    { label: 'Sea of clouds', pct: day.seaCloudsPct },
    { label: 'Sunrise glow', pct: day.sunriseGlowPct },
    { label: 'Sunset glow', pct: day.sunsetGlowPct },
  ];

  return (
    <Panel accessible testID="glow-day" title={format(parseISO(day.date), 'EEEE d MMMM')}>
      <Row cellWidth={76}>
        {chances.map(({ label, pct }) => (
          <View key={label}>
            <Figure>{pct === null ? DASH : `${pct}%`}</Figure>
            <Label>{label}</Label>
          </View>
        ))}
      </Row>
      <Body>{day.bestTime === null ? 'No best time' : `Best at ${day.bestTime}`}</Body>
      <Caption>{day.summary}</Caption>
    </Panel>
  );
}
