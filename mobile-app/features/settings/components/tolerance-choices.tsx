import { ChoiceList } from '@/features/shared/components/choice-list';
import { ListGroup } from '@/features/shared/components/list-group';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { profileChanged, selectStoredProfile } from '../profile-slice';

const TOLERANCES = [
  { value: -2, label: 'Much worse than most' },
  { value: -1, label: 'A little worse' },
  { value: 0, label: 'Like most people' },
  { value: 1, label: 'A little better' },
  { value: 2, label: 'Much better than most' },
];

export function ToleranceChoices() {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectStoredProfile);
  return (
    <>
      <ListGroup title="I cope with cold">
        <ChoiceList
          choices={TOLERANCES}
          chosen={profile.coldTolerance}
          onChoose={(coldTolerance) => dispatch(profileChanged({ coldTolerance }))}
        />
      </ListGroup>
      <ListGroup title="I cope with heat">
        <ChoiceList
          choices={TOLERANCES}
          chosen={profile.heatTolerance}
          onChoose={(heatTolerance) => dispatch(profileChanged({ heatTolerance }))}
        />
      </ListGroup>
    </>
  );
}
