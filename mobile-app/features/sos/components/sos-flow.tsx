import { useState } from 'react';
import { Text } from 'react-native-paper';
import { Button } from '@/features/shared/components/button';
import { Footnote } from '@/features/shared/components/footnote';
import { ListGroup } from '@/features/shared/components/list-group';
import { ListRow } from '@/features/shared/components/list-row';
import { Panel } from '@/features/shared/components/panel';
import { Row } from '@/features/shared/components/row';
import { showToast } from '@/features/shared/components/toast';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectContacts } from '../contacts-slice';
import {
  EMERGENCY_NUMBER,
  openEmergencyCall,
  openSos,
  readBatteryPct,
  type SosFailure,
} from '../services/sos-service';
import { selectSosFacts, selectSosPhones } from '../sos-selectors';
import { findPositionNews } from '../utils/position-news';
import { type SosFacts, writeSosText } from '../utils/sos-text';
import { SosCountdown } from './sos-countdown';
import { SosStatus } from './sos-status';

interface SosFlowProps {
  onCancel: () => void;
}

export function SosFlow({ onCancel }: SosFlowProps) {
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(selectContacts);
  const allPhones = useAppSelector(selectSosPhones);
  const facts = useAppSelector(selectSosFacts);
  const batteryPct = useLoaded(readBatteryPct);
  const [openedFacts, setOpenedFacts] = useState<SosFacts | null>(null);
  const [failure, setFailure] = useState<SosFailure | null>(null);
  const text = writeSosText(facts, batteryPct);

  function openFor(phones: string[]) {
    setOpenedFacts(facts);
    setFailure(null);
    void dispatch(openSos(text, phones, setFailure));
  }

  async function call() {
    const hasOpened = await dispatch(openEmergencyCall());
    if (!hasOpened) showToast(`No call was started. You can dial ${EMERGENCY_NUMBER} yourself.`);
  }

  if (!openedFacts) return <SosCountdown onEnd={() => openFor(allPhones)} onCancel={onCancel} />;

  const news = findPositionNews(openedFacts, facts.fix);
  return (
    <>
      <SosStatus status={failure ?? news ?? 'opened'} />
      <Panel>
        <Text selectable variant="titleLarge">
          {text}
        </Text>
      </Panel>
      <Row>
        <Button label="Send again" onPress={() => openFor(allPhones)} />
        <Button
          kind="danger"
          icon="phone"
          label={`Call ${EMERGENCY_NUMBER}`}
          onPress={() => void call()}
        />
      </Row>
      <Footnote>Messages and calls need phone signal. Hypso does not contact rescue.</Footnote>
      {contacts.length > 0 && (
        <ListGroup title="On a weak signal, text one at a time">
          {contacts.map(({ id, name, phone }) => (
            <ListRow
              key={id}
              icon="message-text-outline"
              title={`Text ${name}`}
              description={phone}
              onPress={() => openFor([phone])}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
