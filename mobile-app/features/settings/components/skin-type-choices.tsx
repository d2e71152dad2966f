import { ChoiceList } from '@/features/shared/components/choice-list';
import { ListGroup } from '@/features/shared/components/list-group';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { profileChanged, selectStoredProfile, type SkinType } from '../profile-slice';

const SKIN_TYPES: { value: SkinType; label: string }[] = [
  { value: 1, label: '1. Very pale: always burns' },
  { value: 2, label: '2. Fair: quick to burn, barely tans' },
  { value: 3, label: '3. Medium: sometimes burns' },
  { value: 4, label: '4. Light brown: rarely burns' },
  { value: 5, label: '5. Brown: very rarely burns' },
  { value: 6, label: '6. Dark brown or black: hardly ever burns' },
];

export function SkinTypeChoices() {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectStoredProfile);
  return (
    <ListGroup title="For the UV tips in Weather">
      <ChoiceList
        choices={SKIN_TYPES}
        chosen={profile.skinType}
        onChoose={(skinType) => dispatch(profileChanged({ skinType }))}
      />
    </ListGroup>
  );
}
