import { formatCount, formatSpan } from '../../../utils/format';
import { subjectLabel } from '../../../utils/subjects';
import { ChoiceRow } from './ChoiceRow';
import { PagedGroup } from './PagedGroup';

// Up to this many are as quick to untick one by one.
const FEW = 4;

/** A file's subjects, each ticked unless its key is in the set `unticked`. */
export function SubjectTicks({ subjects, unticked, onChange }) {
  function toggle(key) {
    const next = new Set(unticked);
    if (!next.delete(key)) next.add(key);
    onChange(next);
  }

  const allTicked = unticked.size === 0;
  const toggleAll = () => onChange(new Set(allTicked ? subjects.map(({ key }) => key) : []));

  return (
    <PagedGroup
      title={formatCount(subjects.length, 'subject')}
      what="subjects"
      items={subjects}
      renderRow={({ key, subject, count, studiedMs }) => (
        <ChoiceRow
          key={key}
          role="checkbox"
          label={subjectLabel(subject)}
          detail={`${formatCount(count, 'session')} · ${formatSpan(studiedMs)}`}
          chosen={!unticked.has(key)}
          onPress={() => toggle(key)}
        />
      )}
    >
      {subjects.length > FEW && (
        <ChoiceRow role="checkbox" label="All subjects" chosen={allTicked} onPress={toggleAll} />
      )}
    </PagedGroup>
  );
}
