import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectPlaceOrDate } from '../weather-texts';

/** The place, or today's date while there is none. It is bare text, to put inside a heading. */
export const PlaceName = () => useAppSelector(selectPlaceOrDate);
