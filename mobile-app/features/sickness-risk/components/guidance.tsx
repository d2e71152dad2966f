import { Panel } from '@/features/shared/components/panel';
import { Body, Bullets } from '@/features/shared/components/text';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectAdvice } from '../advice-texts';
import { RED_FLAG_TEXTS } from '../utils/symptom-wording';

const SIGNS_TO_GO_DOWN = [
  ...Object.values(RED_FLAG_TEXTS),
  'Any symptom that is severe, or gets worse at rest',
];

export function Guidance() {
  const { danger, dangerTint } = usePalette();
  const advice = useAppSelector(selectAdvice);

  return (
    <>
      {advice.length > 0 && (
        <Panel title="What helps now">
          <Bullets items={advice} />
        </Panel>
      )}
      <Panel
        title="Signs that mean descend"
        style={{ backgroundColor: dangerTint, borderColor: danger }}
      >
        <Bullets items={SIGNS_TO_GO_DOWN} />
        <Body>
          These can kill within hours, whatever the level. Go down together, and call for help.
        </Body>
      </Panel>
      <Panel title="Equivalent oxygen">
        <Body>
          The air is 20.9% oxygen at any height, but each breath holds less of it as you go up. This
          figure is the share that would feel the same at sea level. It is not the oxygen in your
          blood.
        </Body>
      </Panel>
    </>
  );
}
