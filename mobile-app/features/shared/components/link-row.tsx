import { useOpenLink } from '../hooks/use-open-link';
import { ListRow } from './list-row';

interface LinkRowProps {
  title: string;
  url: string;
  description?: string;
  icon?: string;
}

export function LinkRow({ url, ...props }: LinkRowProps) {
  const openLink = useOpenLink();
  return <ListRow {...props} arrowIcon="open-in-new" onPress={() => void openLink(url)} />;
}
