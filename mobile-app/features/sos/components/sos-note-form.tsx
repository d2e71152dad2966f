import { useState } from 'react';
import { selectSosNote, settingsChanged } from '@/features/settings';
import { Field } from '@/features/shared/components/field';
import { Panel } from '@/features/shared/components/panel';
import { Caption } from '@/features/shared/components/text';
import { UnsavedGuard } from '@/features/shared/components/unsaved-guard';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';

/** A short message is likelier to get through on a weak signal. */
const LONGEST_NOTE = 160;

export function SosNoteForm() {
  const dispatch = useAppDispatch();
  const savedNote = useAppSelector(selectSosNote);
  const [text, setText] = useState(savedNote);
  const isTooLong = text.length > LONGEST_NOTE;

  function change(sosNote: string) {
    setText(sosNote);
    if (sosNote.length <= LONGEST_NOTE) dispatch(settingsChanged({ sosNote }));
  }

  return (
    <Panel>
      <Caption>
        It ends every SOS message, and is saved as you type. Say who you are, how many you are, and
        what a rescuer should know.
      </Caption>
      <Field
        multiline
        label="Note"
        value={text}
        onChangeText={change}
        problem={
          isTooLong ? `Too long to save: ${text.length} of ${LONGEST_NOTE} characters.` : undefined
        }
      />
      <UnsavedGuard hasUnsavedText={isTooLong} />
    </Panel>
  );
}
