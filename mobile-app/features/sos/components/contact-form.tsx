import { useState } from 'react';
import { Keyboard } from 'react-native';
import { selectLocale } from '@/features/shared';
import { Button } from '@/features/shared/components/button';
import { ConfirmDialog } from '@/features/shared/components/confirm-dialog';
import { Field } from '@/features/shared/components/field';
import { Panel } from '@/features/shared/components/panel';
import { toastIfUnsaved } from '@/features/shared/components/toast';
import { UnsavedGuard } from '@/features/shared/components/unsaved-guard';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectContacts } from '../contacts-slice';
import { addContact } from '../services/contact-service';
import { parseName } from '../utils/contact';
import { parseNewPhone, type TypedPhone } from '../utils/parse-phone';

const EMPTY = { name: '', phone: '' };

const DOUBTS = {
  unknownNumber: 'This does not look like a working number. Check each digit.',
  assumedCountry: 'The country code comes from this phone’s region. Check that it is right.',
};

interface NewContact {
  name: string;
  phone: TypedPhone;
}

export function ContactForm() {
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(selectContacts);
  const { region } = useAppSelector(selectLocale);
  const [texts, setTexts] = useState(EMPTY);
  const [problems, setProblems] = useState<Partial<typeof EMPTY>>({});
  const [unconfirmed, setUnconfirmed] = useState<NewContact | null>(null);

  async function save({ name, phone }: NewContact) {
    setUnconfirmed(null);
    Keyboard.dismiss();
    const isSaved = await dispatch(addContact(name, phone.e164));
    if (isSaved) setTexts(EMPTY);
    toastIfUnsaved(isSaved);
  }

  function submit() {
    const name = parseName(texts.name);
    const phone = parseNewPhone(texts.phone, region, contacts);
    setProblems({ name: name.problem, phone: phone.problem });
    if (name.problem !== undefined || phone.problem !== undefined) return;

    const contact = { name: name.value, phone: phone.value };
    if (contact.phone.doubt) setUnconfirmed(contact);
    else void save(contact);
  }

  return (
    <Panel title="Add a contact">
      <Field
        label="Name"
        autoCapitalize="words"
        value={texts.name}
        problem={problems.name}
        onChangeText={(name) => setTexts({ ...texts, name })}
      />
      <Field
        label="Phone number"
        keyboardType="phone-pad"
        value={texts.phone}
        problem={problems.phone}
        onChangeText={(phone) => setTexts({ ...texts, phone })}
      />
      <Button label="Save contact" onPress={submit} />
      {unconfirmed?.phone.doubt && (
        <ConfirmDialog
          title={unconfirmed.phone.readable}
          message={DOUBTS[unconfirmed.phone.doubt]}
          confirmLabel="Save this number"
          onConfirm={() => void save(unconfirmed)}
          onCancel={() => setUnconfirmed(null)}
        />
      )}
      <UnsavedGuard hasUnsavedText={texts.name !== '' || texts.phone !== ''} />
    </Panel>
  );
}
