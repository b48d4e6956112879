import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { SubjectField } from '../../components/SubjectField';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { formatCount } from '../../utils/format';
import { subjectKey, subjectLabel } from '../../utils/subjects';
import { cleanSubject, foldText } from '../../utils/text';
import { FormSheet } from './FormSheet';

/** Renames one of the subject `groups`. The name of another one merges the two. */
export function RenameSheet({ group, groups, onClose }) {
  const { library } = useServices();
  const { attempt, busy, error } = useAttempt();
  // Taken once, or the subject would meet itself under its new name while that is being saved.
  const [others] = useState(() => groups.filter((other) => other !== group && other.subject));
  const [text, setText] = useState(group.subject);

  const name = cleanSubject(text);
  const key = foldText(name);
  const target = others.find(({ subject }) => subjectKey(subject) === key);
  const changed = name !== '' && name !== group.subject;
  const affected = `${formatCount(group.sessions.length, 'session')} of “${subjectLabel(group.subject)}”`;

  async function save() {
    if (await attempt(() => library.renameSubject(group.subject, target?.subject ?? name)))
      onClose();
  }

  return (
    <FormSheet title="Rename subject" typed={changed} onClose={onClose}>
      <SubjectField
        label="New name"
        placeholder="Type a name"
        value={text}
        onChangeText={setText}
      />
      <AppText color="quiet" aria-live="polite">
        {target
          ? `${affected} will join “${target.subject}”. A merge cannot be undone.`
          : `${affected} will take the new name.`}
      </AppText>
      <ErrorText message={error} />
      <Button label={target ? 'Merge' : 'Rename'} disabled={busy || !changed} onPress={save} />
    </FormSheet>
  );
}
