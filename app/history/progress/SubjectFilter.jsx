import { memo, useMemo, useState } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';
import { useSessions } from '../../../context/history';
import { useHistoryFilter } from '../../../context/historyFilter';
import { distinctSubjects, subjectKey, subjectLabel } from '../../../utils/subjects';
import { SubjectPicker } from './SubjectPicker';

const MOST_CHIPS = 20;

/** Chips for the latest subjects. Any others are a search away. */
export const SubjectFilter = memo(function SubjectFilter() {
  const sessions = useSessions();
  const { subject: chosen, setSubject } = useHistoryFilter();
  const [picking, setPicking] = useState(false);
  const subjects = useMemo(() => distinctSubjects(sessions), [sessions]);
  if (subjects.length === 0) return null;

  const isChosen = (subject) => chosen !== null && subjectKey(subject) === subjectKey(chosen);
  const latest = subjects.slice(0, MOST_CHIPS);
  const shown = chosen === null || latest.some(isChosen) ? latest : [...latest, chosen];

  return (
    <>
      <ChipRow role="group" aria-label="Subject filter">
        <Chip label="All" selected={chosen === null} onPress={() => setSubject(null)} />
        {shown.map((subject) => (
          <Chip
            key={subjectKey(subject)}
            label={subjectLabel(subject)}
            selected={isChosen(subject)}
            onPress={() => setSubject(isChosen(subject) ? null : subject)}
          />
        ))}
        {subjects.length > MOST_CHIPS && (
          <Chip label="More subjects" onPress={() => setPicking(true)} />
        )}
      </ChipRow>
      {picking && (
        <SubjectPicker subjects={subjects} onPick={setSubject} onClose={() => setPicking(false)} />
      )}
    </>
  );
});
