import { useAppDispatch } from '../hooks/use-store';
import { openWebPage } from '../services/system-service';
import { ListRow } from './list-row';
import { showToast } from './toast';

interface LinkRowProps {
  title: string;
  url: string;
  description?: string;
  icon?: string;
}

export function LinkRow({ url, ...props }: LinkRowProps) {
  const dispatch = useAppDispatch();

  async function open() {
    if (!(await dispatch(openWebPage(url)))) showToast('The browser could not be opened.');
  }
  return <ListRow {...props} onPress={() => void open()} />;
}
