import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { formatNumber } from '../../../utils/format';
import { subjectKey, subjectLabel } from '../../../utils/subjects';
import { foldText } from '../../../utils/text';

const MOST_ROWS = 40;

export function SubjectPicker({ subjects, onPick, onClose }) {
  const [query, setQuery] = useState('');
  const wanted = foldText(query);
  const found = subjects.filter((subject) => subjectKey(subjectLabel(subject)).includes(wanted));
  const hidden = found.length - MOST_ROWS;

  function pick(subject) {
    onPick(subject);
    onClose();
  }

  return (
    <Sheet title="Choose a subject" onClose={onClose}>
      <TextField label="Find a subject" value={query} onChangeText={setQuery} autoCorrect={false} />
      {found.length === 0 ? (
        <EmptyState icon="search" title="No such subject" message="Try fewer letters." />
      ) : (
        <Group note={hidden > 0 && `Type to search ${formatNumber(hidden)} more.`}>
          {found.slice(0, MOST_ROWS).map((subject) => (
            <Row key={subject} label={subjectLabel(subject)} onPress={() => pick(subject)} />
          ))}
        </Group>
      )}
    </Sheet>
  );
}
