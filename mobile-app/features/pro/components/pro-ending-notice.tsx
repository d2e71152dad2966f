import { formatDateTime, selectLocale, unitsOfLocale } from '@/features/shared';
import { Notice } from '@/features/shared/components/notice';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectProEndsTs } from '../entitlement-slice';

export function ProEndingNotice() {
  const locale = useAppSelector(selectLocale);
  const endsTs = useAppSelector(selectProEndsTs);
  if (endsTs === null) return null;
  return (
    <Notice
      title={`Pro ends on ${formatDateTime(endsTs, unitsOfLocale(locale))}`}
      message="Open Hypso with a connection before then to keep it."
    />
  );
}
