import { useState } from 'react';
import { Text } from 'react-native-paper';
import { Button } from '@/features/shared/components/button';
import { ListGroup } from '@/features/shared/components/list-group';
import { ListRow } from '@/features/shared/components/list-row';
import { Notice } from '@/features/shared/components/notice';
import { Panel } from '@/features/shared/components/panel';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectContacts } from '../contacts-slice';
import { composeSos, openSos } from '../services/sos-service';
import { SosCountdown } from './sos-countdown';

const TITLES = {
  opening: 'Opening your message',
  opened: 'Message opened',
  failed: 'The message could not be opened',
};

interface SosFlowProps {
  onCancel: () => void;
}

export function SosFlow({ onCancel }: SosFlowProps) {
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(selectContacts);
  const [text, setText] = useState<string | null>(null);
  const [status, setStatus] = useState<keyof typeof TITLES>('opening');

  async function open() {
    setStatus('opening');
    const composed = await dispatch(composeSos());
    setText(composed);
    setStatus((await dispatch(openSos(composed))) ? 'opened' : 'failed');
  }

  if (text === null) return <SosCountdown onEnd={() => void open()} onCancel={onCancel} />;
  return (
    <>
      <Notice
        isUrgent
        title={TITLES[status]}
        message="You must send it yourself, and that needs phone signal. Hypso does not contact rescue. If you can call the emergency number, read this out."
      />
      <Panel>
        <Text selectable variant="headlineSmall">
          {text}
        </Text>
      </Panel>
      <Button label="Open again" isDisabled={status === 'opening'} onPress={() => void open()} />
      {contacts.length > 0 && (
        <ListGroup title="Your emergency contacts">
          {contacts.map(({ id, name, phone }) => (
            <ListRow key={id} title={name} description={phone} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
