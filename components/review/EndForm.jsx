import dayjs from 'dayjs';
import { useState } from 'react';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { toWallTime } from '../../utils/session';
import { startWords } from '../../utils/sessionWords';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { MomentField } from '../MomentField';

/** What a sheet holds to move a session's end. */
export function EndForm({ session, onSaved }) {
  const { library, locale } = useServices();
  const { attempt, busy, error, clearError } = useAttempt();
  const [initial] = useState(toWallTime(session, session.endedAt));
  const [end, setEnd] = useState(initial);

  function change(time) {
    setEnd(time);
    clearError();
  }

  async function save() {
    // The form has no seconds. Its own minute is no correction, and must not shave them off.
    const unchanged = dayjs(end).isSame(initial, 'minute');
    if (unchanged || (await attempt(() => library.changeEnd(session.id, end)))) onSaved();
  }

  return (
    <>
      <AppText color="quiet">
        This session started on {startWords(session, locale.uses24HourClock())}. With a new end it
        is marked as edited.
      </AppText>
      <MomentField label="Ended" initial={initial} onChange={change} />
      <ErrorText message={error} />
      <Button label="Save" disabled={busy || end === null} onPress={save} />
    </>
  );
}
