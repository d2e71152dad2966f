import { useProGate } from '@/features/pro/hooks/use-pro-gate';
import { ChoiceList } from '@/features/shared/components/choice-list';
import { ListGroup } from '@/features/shared/components/list-group';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import {
  isFreeTheme,
  selectThemeId,
  settingsChanged,
  THEME_IDS,
  type ThemeId,
} from '../settings-slice';

export const THEME_NAMES: Record<ThemeId, string> = {
  system: 'Follow the phone',
  light: 'Light',
  dark: 'Dark',
  forest: 'Forest',
  alpenglow: 'Alpenglow',
  nightVision: 'Night vision',
};

const CHOICES = THEME_IDS.map((value) => ({ value, label: THEME_NAMES[value] }));

export function ThemeChoices() {
  const dispatch = useAppDispatch();
  const withPro = useProGate();
  const chosen = useAppSelector(selectThemeId);
  const choose = (themeId: ThemeId) => dispatch(settingsChanged({ themeId }));

  return (
    <>
      <ListGroup title="Free">
        <ChoiceList
          choices={CHOICES.filter(({ value }) => isFreeTheme(value))}
          chosen={chosen}
          onChoose={choose}
        />
      </ListGroup>
      <ListGroup title="Pro">
        <ChoiceList
          choices={CHOICES.filter(({ value }) => !isFreeTheme(value))}
          chosen={chosen}
          onChoose={(themeId) => withPro(() => choose(themeId))}
        />
      </ListGroup>
    </>
  );
}
