import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/colors';
import { createTheme } from '@/constants/themes';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectThemeId } from '../settings-slice';

export function useChosenTheme() {
  const themeId = useAppSelector(selectThemeId);
  const systemId = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[themeId === 'system' ? systemId : themeId];
  return useMemo(() => createTheme(palette), [palette]);
}
