import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectPlaceText } from '../weather-texts';

/** Bare text, to put inside a heading. */
export const PlaceName = () => useAppSelector(selectPlaceText);
