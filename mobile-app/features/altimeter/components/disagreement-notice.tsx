import type { RootState } from '@/app/store-types';
import { Notice } from '@/features/shared/components/notice';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectHeight } from '../altimeter-selectors';
import { selectKnownTs } from '../calibration-selectors';
import { doSensorsDisagree } from '../utils/breathed-height';

function selectIsDisputed(state: RootState): boolean {
  const height = selectHeight(state);
  return height !== null && !height.isInCabin && doSensorsDisagree(height);
}

export function DisagreementNotice() {
  const isDisputed = useAppSelector(selectIsDisputed);
  const suspect = useAppSelector(selectKnownTs) === null ? 'GPS' : 'The altitude that you set';
  if (!isDisputed) return null;

  return (
    <Notice
      title="The sensors disagree"
      message={`${suspect} may be wrong: the air pressure does not fit this altitude. The risk goes by the higher of the two.`}
    />
  );
}
