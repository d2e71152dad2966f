import { Notice } from '@/features/shared/components/notice';
import type { SosFailure } from '../services/sos-service';
import type { PositionNews } from '../utils/position-news';

type Status = 'opened' | SosFailure | PositionNews;

const AFTER_FAILURE = 'Send it again, or call and read it out.';
const AFTER_NEWS = 'Send again, so that help goes to the right place.';

const TEXTS: Record<Status, { title: string; message: string }> = {
  opened: { title: 'Message opened', message: 'You must send it yourself.' },
  smsFailed: { title: 'The text message failed', message: AFTER_FAILURE },
  shareFailed: { title: 'The message could not be shared', message: AFTER_FAILURE },
  better: { title: 'There is a better position now', message: AFTER_NEWS },
  moved: { title: 'Your position has changed', message: AFTER_NEWS },
};

interface SosStatusProps {
  status: Status;
}

export function SosStatus({ status }: SosStatusProps) {
  return <Notice isUrgent={status !== 'opened'} {...TEXTS[status]} />;
}
