import { selectUnits } from '@/features/settings';
import { Panel } from '@/features/shared/components/panel';
import { Body, Bullets } from '@/features/shared/components/text';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectAssessment } from '../risk-slice';
import { adviceFor, emergencySigns, MILD_SIGNS } from '../utils/guidance';

export function Guidance() {
  const { danger, dangerTint } = usePalette();
  const units = useAppSelector(selectUnits);
  const level = useAppSelector((state) => selectAssessment(state)?.level);
  const emergency = emergencySigns(units);

  return (
    <>
      {level && (
        <Panel title="What to do now">
          <Bullets items={adviceFor(level, units)} />
        </Panel>
      )}
      <Panel title={MILD_SIGNS.title}>
        <Bullets items={MILD_SIGNS.signs} />
        <Body>{MILD_SIGNS.action}</Body>
      </Panel>
      <Panel title={emergency.title} style={{ backgroundColor: dangerTint, borderColor: danger }}>
        <Bullets items={emergency.signs} />
        <Body>{emergency.action}</Body>
      </Panel>
    </>
  );
}
