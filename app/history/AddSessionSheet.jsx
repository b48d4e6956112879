import dayjs from 'dayjs';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { MomentField } from '../../components/MomentField';
import { SubjectField } from '../../components/SubjectField';
import { TextField } from '../../components/TextField';
import { HOUR, MAX_NOTE_LENGTH } from '../../constants/limits';
import { useAttempt } from '../../context/attempt';
import { useSessions } from '../../context/history';
import { useHistoryFilter } from '../../context/historyFilter';
import { useServices } from '../../context/services';
import { formatSpan } from '../../utils/format';
import { createOverlapFinder, wallRange } from '../../utils/overlap';
import { FormSheet } from './FormSheet';

const daysLater = (time, days) => dayjs(time).add(days, 'day').valueOf();

const datesBetween = (from, to) => dayjs(to).startOf('day').diff(dayjs(from).startOf('day'), 'day');

/** The last free hour before this time of day, on the day and in the subject that History shows. */
function firstGuess(now, { subject, day, calendar }, sessions) {
  const findOverlap = createOverlapFinder(sessions, now);
  const toMinute = (time) => dayjs(time).startOf('minute').valueOf();
  const inHourBefore = (to) => findOverlap({ from: to - HOUR, to });
  let endedAt = daysLater(toMinute(now), (day ?? calendar.today) - calendar.today);
  while (inHourBefore(endedAt)) endedAt = toMinute(wallRange(inHourBefore(endedAt)).from);
  return { subject: subject ?? '', note: '', startedAt: endedAt - HOUR, endedAt };
}

/** For studying that was done without the timer. */
export function AddSessionSheet({ onClose }) {
  const { library, repository, clock } = useServices();
  const filter = useHistoryFilter();
  const sessions = useSessions();
  const { attempt, busy, error, clearError } = useAttempt();
  const [initial] = useState(() =>
    firstGuess(clock.now(), filter, sessions.concat(repository.unfinished())),
  );
  // The form keeps each field's last whole time. `unfinished` marks one that is half typed.
  const [form, setForm] = useState(initial);
  const [unfinished, setUnfinished] = useState({ start: false, end: false });
  const daysMoved = datesBetween(initial.startedAt, form.startedAt);

  function change(changes) {
    setForm({ ...form, ...changes });
    clearError();
  }

  function changeStart(startedAt) {
    // The end follows the start to another date.
    const days = startedAt === null ? 0 : datesBetween(form.startedAt, startedAt);
    setUnfinished({ start: startedAt === null, end: unfinished.end && days === 0 });
    if (startedAt !== null) change({ startedAt, endedAt: daysLater(form.endedAt, days) });
  }

  function changeEnd(endedAt) {
    setUnfinished({ ...unfinished, end: endedAt === null });
    if (endedAt !== null) change({ endedAt });
  }

  async function save() {
    if (!(await attempt(() => library.addSession(form)))) return;
    // No filter may hide what has just been added.
    if (form.subject !== initial.subject) filter.setSubject(null);
    if (daysMoved !== 0) filter.setDay(null);
    onClose();
  }

  const whole = !unfinished.start && !unfinished.end;
  const studiedMs = form.endedAt - form.startedAt;
  return (
    <FormSheet
      title="Add a session"
      typed={form.subject !== initial.subject || form.note !== ''}
      onClose={onClose}
    >
      <SubjectField value={form.subject} onChangeText={(subject) => change({ subject })} />
      <MomentField label="Started" initial={form.startedAt} onChange={changeStart} />
      <MomentField key={daysMoved} label="Ended" initial={form.endedAt} onChange={changeEnd} />
      <TextField
        label="Note"
        placeholder="Optional"
        most={MAX_NOTE_LENGTH}
        value={form.note}
        onChangeText={(note) => change({ note })}
      />
      <ErrorText message={error} />
      {!error && whole && studiedMs > 0 && (
        <AppText variant="detail" color="quiet" centered>
          Adds {formatSpan(studiedMs)} to your history, marked as edited.
        </AppText>
      )}
      <Button label="Save" disabled={busy || !whole} onPress={save} />
    </FormSheet>
  );
}
