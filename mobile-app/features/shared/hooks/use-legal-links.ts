import type { Link } from '../components/link-line';
import { selectBuild } from '../runtime-slice';
import { useAppSelector } from './use-store';

/** The two links that the app stores require. One whose address was not set is left out. */
export function useLegalLinks(): Link[] {
  const { privacyUrl, termsUrl } = useAppSelector(selectBuild);
  const links = [];
  if (privacyUrl !== null) links.push({ title: 'Privacy policy', url: privacyUrl });
  if (termsUrl !== null) links.push({ title: 'Terms of use', url: termsUrl });
  return links;
}
