import { useAppDispatch, useAppSelector } from '../hooks/use-store';
import { type Fault, faultCleared, selectFaults } from '../runtime-slice';
import { Notice } from './notice';

const TEXTS: Record<Fault, { title: string; message: string }> = {
  saving: {
    title: 'Hypso cannot save',
    message: 'The phone’s storage may be full or damaged. Live readings and SOS still work.',
  },
  loading: {
    title: 'Some saved data could not be read',
    message: 'Check your settings and contacts. Live readings and SOS still work.',
  },
  gps: { title: 'GPS has failed', message: 'Hypso keeps trying to start it.' },
  barometer: { title: 'The barometer has failed', message: 'The altitude comes from GPS alone.' },
  backgroundGps: {
    title: 'No recording with the screen locked',
    message: 'Keep Hypso open for this hike.',
  },
};

export function FaultNotices() {
  const dispatch = useAppDispatch();
  return useAppSelector(selectFaults).map((fault) => (
    <Notice key={fault} {...TEXTS[fault]} onDismiss={() => dispatch(faultCleared(fault))} />
  ));
}
