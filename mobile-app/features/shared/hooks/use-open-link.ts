import { showToast } from '../components/toast';
import { openWebPage } from '../services/system-service';
import { useAppDispatch } from './use-store';

/** Gives a function that opens a web page, and tells the user if it cannot. */
export function useOpenLink() {
  const dispatch = useAppDispatch();
  return async (url: string) => {
    const isOpened = await dispatch(openWebPage(url));
    if (!isOpened) showToast('The browser could not be opened.');
  };
}
