import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Palette, SCRIM } from './colors';

export type AppTheme = MD3Theme & { palette: Palette; navigation: Theme };

/** One palette colours our own parts, Paper's and the navigators'. */
export function createTheme(palette: Palette): AppTheme {
  const { background, surface, border, text, mutedText, primary, onFill, tint, danger } = palette;
  const paper = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const navigation = palette.isDark ? DarkTheme : DefaultTheme;

  return {
    ...paper,
    palette,
    navigation: {
      ...navigation,
      colors: { primary, background, card: surface, text, border, notification: danger },
    },
    colors: {
      ...paper.colors,
      primary,
      onPrimary: onFill,
      primaryContainer: tint,
      onPrimaryContainer: text,
      secondary: primary,
      secondaryContainer: tint,
      onSecondaryContainer: text,
      background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: tint,
      onSurfaceVariant: mutedText,
      surfaceDisabled: border,
      onSurfaceDisabled: mutedText,
      outline: mutedText,
      outlineVariant: border,
      error: danger,
      onError: onFill,
      backdrop: SCRIM,
      elevation: { ...paper.colors.elevation, level1: surface, level2: surface, level3: surface },
    },
  };
}
