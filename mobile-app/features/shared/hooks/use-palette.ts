import { useTheme } from 'react-native-paper';
import type { AppTheme } from '@/constants/themes';

export const usePalette = () => useTheme<AppTheme>().palette;
