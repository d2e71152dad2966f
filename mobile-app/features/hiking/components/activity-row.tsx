import { useState } from 'react';
import { selectIsPro } from '@/features/pro';
import { useProGate } from '@/features/pro/hooks/use-pro-gate';
import { selectUnits } from '@/features/settings';
import { ChoiceDialog } from '@/features/shared/components/choice-dialog';
import { ListRow } from '@/features/shared/components/list-row';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectActivity } from '../hiking-slice';
import { chooseActivity } from '../services/hike-service';
import { ACTIVITY_NAMES, activitySchema } from '../utils/hike';
import { formatSpeedBand } from '../utils/pace';

const CHOICES = activitySchema.options.map((value) => ({ value, label: ACTIVITY_NAMES[value] }));

export function ActivityRow() {
  const dispatch = useAppDispatch();
  const withPro = useProGate();
  const isPro = useAppSelector(selectIsPro);
  const units = useAppSelector(selectUnits);
  const activity = useAppSelector(selectActivity);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListRow
        icon="speedometer"
        title={`Activity: ${ACTIVITY_NAMES[activity]}`}
        description={
          isPro ? `Aim for ${formatSpeedBand(activity, units)}` : 'Pace guidance comes with Pro'
        }
        onPress={() => withPro(() => setIsPicking(true))}
      />
      {isPicking && (
        <ChoiceDialog
          title="Activity"
          choices={CHOICES}
          chosen={activity}
          onChoose={(chosen) => dispatch(chooseActivity(chosen))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
