import { Notice } from '@/features/shared/components/notice';
import type { SosFailure } from '../services/sos-service';
import type { PositionNews } from '../utils/position-news';

type Status = 'opened' | SosFailure | PositionNews;

const TEXTS: Record<Status, { title: string; message: string }> = {
  opened: {
    title: 'Message opened',
    message: 'You must send it yourself.',
  },
  smsFailed: {
    title: 'The text message failed',
    message: 'Send it again, or call and read it out.',
  },
  shareFailed: {
    title: 'The message could not be shared',
    message: 'Send it again, or call and read it out.',
  },
  better: {
    title: 'There is a better position now',
    message: 'Send again, so that help goes to the right place.',
  },
  moved: {
    title: 'Your position has changed',
    message: 'Send again, so that help goes to the right place.',
  },
};

interface SosStatusProps {
  status: Status;
}

export function SosStatus({ status }: SosStatusProps) {
  return <Notice isUrgent={status !== 'opened'} {...TEXTS[status]} />;
}
