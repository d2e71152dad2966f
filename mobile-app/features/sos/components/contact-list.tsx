import { DeleteAction } from '@/features/shared/components/delete-action';
import { Footnote } from '@/features/shared/components/footnote';
import { ListGroup } from '@/features/shared/components/list-group';
import { ListRow } from '@/features/shared/components/list-row';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectContacts } from '../contacts-slice';
import { removeContact } from '../services/contact-service';
import { MOST_CONTACTS } from '../utils/contact';

export function ContactList() {
  const dispatch = useAppDispatch();
  const contacts = useAppSelector(selectContacts);
  if (contacts.length === 0) {
    return (
      <Footnote>No contacts yet. SOS opens a text message to the people you add here.</Footnote>
    );
  }

  return (
    <ListGroup title={`${contacts.length} of ${MOST_CONTACTS} contacts`}>
      {contacts.map(({ id, name, phone }) => (
        <ListRow
          key={id}
          title={name}
          description={phone}
          end={<DeleteAction what={name} onDelete={() => dispatch(removeContact(id))} />}
        />
      ))}
    </ListGroup>
  );
}
