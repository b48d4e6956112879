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
  // A subject chosen anywhere but in this row moves to its front, or its chip could be out of sight.
  const [{ known, front }, setRow] = useState({ known: null, front: [] });
  if (chosen !== known) setRow({ known: chosen, front: chosen === null ? [] : [chosen] });
  if (subjects.length === 0) return null;

  const isChosen = (subject) => chosen !== null && subjectKey(subject) === subjectKey(chosen);
  const isFront = (subject) => front.some((first) => subjectKey(first) === subjectKey(subject));
  const others = subjects.slice(0, MOST_CHIPS).filter((subject) => !isFront(subject));
  const shown = [...subjects.filter(isFront), ...others];

  function choose(subject) {
    setRow({ known: subject, front });
    setSubject(subject);
  }

  return (
    <>
      <ChipRow key={JSON.stringify(front)} role="group" aria-label="Subject filter">
        <Chip label="All" selected={chosen === null} onPress={() => choose(null)} />
        {shown.map((subject) => (
          <Chip
            key={subjectKey(subject)}
            label={subjectLabel(subject)}
            selected={isChosen(subject)}
            onPress={() => choose(isChosen(subject) ? null : subject)}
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
