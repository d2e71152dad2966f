export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  border: string;
  text: string;
  mutedText: string;
  primary: string;
  /** Text on a primary or danger ground. */
  onFill: string;
  tint: string;
  contour: string;
  caution: string;
  cautionTint: string;
  danger: string;
  dangerTint: string;
}

const light: Palette = {
  isDark: false,
  background: '#F1F5FC',
  surface: '#FFFFFF',
  border: '#D3DDEE',
  text: '#0A1A33',
  mutedText: '#394963',
  primary: '#0A41B2',
  onFill: '#FFFFFF',
  tint: '#DFEAFF',
  contour: '#A9C4F5',
  caution: '#7A3E00',
  cautionTint: '#FFEFD2',
  danger: '#A3130E',
  dangerTint: '#FFE9E6',
};

const dark: Palette = {
  isDark: true,
  background: '#071226',
  surface: '#101F3A',
  border: '#233658',
  text: '#F3F7FF',
  mutedText: '#B4C3DD',
  primary: '#96BEFF',
  onFill: '#071226',
  tint: '#162E5A',
  contour: '#27488A',
  caution: '#FFC670',
  cautionTint: '#382A0F',
  danger: '#FFA59B',
  dangerTint: '#40191C',
};

export const PALETTES = {
  light,
  dark,
  forest: {
    ...dark,
    background: '#08160F',
    surface: '#11261B',
    border: '#264433',
    text: '#F1F8F0',
    mutedText: '#B5CCB9',
    primary: '#DCD08E',
    onFill: '#08160F',
    tint: '#1A3726',
    contour: '#2A543A',
  },
  alpenglow: {
    ...light,
    background: '#FDF2EE',
    border: '#EFD6D0',
    text: '#2D1026',
    mutedText: '#583C4F',
    primary: '#7D1A66',
    tint: '#FCE2E4',
    contour: '#F3B5AC',
  },
  // Pure red on black reaches only 5.3:1, so the text carries just enough green and blue for 7:1.
  nightVision: {
    isDark: true,
    background: '#000000',
    surface: '#0A0000',
    border: '#4A0A0A',
    text: '#FF6E62',
    mutedText: '#FF695D',
    primary: '#FF695D',
    onFill: '#000000',
    tint: '#170000',
    contour: '#330404',
    caution: '#FF695D',
    cautionTint: '#170000',
    danger: '#FF695D',
    dangerTint: '#170000',
  },
} satisfies Record<string, Palette>;

/** Check-In looks the same in every theme. */
export const SUNLIGHT: Palette = {
  ...light,
  background: '#FFFFFF',
  text: '#000000',
  primary: '#000000',
  tint: '#EBEBEB',
  contour: '#D4D4D4',
};

/** The icon, the splash and the onboarding picture. */
export const BRAND = { ground: '#0A1A33', contour: '#3F78E0', summit: '#FFFFFF' };

export const SCRIM = 'rgba(0, 0, 0, 0.6)';
