import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/features/shared/components/button';
import { Field } from '@/features/shared/components/field';
import { Panel } from '@/features/shared/components/panel';
import { toastIfUnsaved } from '@/features/shared/components/toast';
import { UnsavedGuard } from '@/features/shared/components/unsaved-guard';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectContacts } from '../contacts-slice';
import { addContact } from '../services/contact-service';
import { parseName, parseNewPhone } from '../utils/contact';

const EMPTY = { name: '', phone: '' };

export function ContactForm() {
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(selectContacts);
  const [texts, setTexts] = useState(EMPTY);
  const [problems, setProblems] = useState<Partial<typeof EMPTY>>({});

  async function submit() {
    const name = parseName(texts.name);
    const phone = parseNewPhone(texts.phone, contacts);
    setProblems({ name: name.problem, phone: phone.problem });
    if (name.problem !== undefined || phone.problem !== undefined) return;

    Keyboard.dismiss();
    const isSaved = await dispatch(addContact(name.value, phone.value));
    if (isSaved) setTexts(EMPTY);
    toastIfUnsaved(isSaved);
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
      <Button label="Save contact" onPress={() => void submit()} />
      <UnsavedGuard hasUnsavedText={texts.name + texts.phone !== ''} />
    </Panel>
  );
}
