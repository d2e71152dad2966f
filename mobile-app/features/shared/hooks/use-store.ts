import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '@/app/store-types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

/** Compares shallowly, so a component that selects its texts renders only when one has changed. */
export const useAppSelector = <Selected>(selector: (state: RootState) => Selected) =>
  useSelector(selector, shallowEqual);
