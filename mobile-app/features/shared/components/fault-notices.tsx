import { useAppDispatch, useAppSelector } from '../hooks/use-store';
import { type Fault, faultCleared, selectFaults } from '../runtime-slice';
import { Notice } from './notice';

const TEXTS: Record<Fault, { title: string; message: string }> = {
  saving: {
    title: 'Hypso could not save',
    message: 'It keeps trying. Live readings and SOS still work.',
  },
  storageFull: {
    title: 'The phone’s storage is full',
    message: 'Free some, so that Hypso can save again. Live readings and SOS still work.',
  },
  storageDamaged: {
    title: 'Hypso’s saved data is damaged',
    message:
      'Live readings and SOS still work, but hikes and nights may not be saved. Reinstall Hypso once you are safely down. That deletes its data.',
  },
  storageSilent: {
    title: 'Saved data is not answering',
    message: 'Live readings and SOS still work. If this stays, close Hypso and open it again.',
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
