import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { formatBytes, formatSpan } from '../../utils/format';
import { startWords } from '../../utils/sessionWords';
import { subjectLabel } from '../../utils/subjects';

function DeleteDialog({ what, message, remove, onClose }) {
  const { attempt, busy, error } = useAttempt(
    `The ${what} could not be deleted. Please try again.`,
  );
  async function confirm() {
    if (await attempt(remove)) onClose();
  }
  return (
    <Dialog
      title={`Delete this ${what}?`}
      message={`${message} This cannot be undone.`}
      actions={[{ label: `Delete ${what}`, kind: 'danger', disabled: busy, onPress: confirm }]}
      onClose={onClose}
    >
      <ErrorText message={error} />
    </Dialog>
  );
}

export function DeleteSessionDialog({ session, onClose }) {
  const { library, locale } = useServices();
  const which = `${subjectLabel(session.subject)} · ${formatSpan(session.studiedMs)}`;
  const when = startWords(session, locale.uses24HourClock());
  const loss = session.videoPath ? 'time and video' : 'time';
  return (
    <DeleteDialog
      what="session"
      message={`${which}\n${when}\n\nIts ${loss} will be removed.`}
      remove={() => library.deleteSession(session.id)}
      onClose={onClose}
    />
  );
}

export function DeleteVideoDialog({ session, onClose }) {
  const { library } = useServices();
  return (
    <DeleteDialog
      what="video"
      message={`You get back ${formatBytes(session.videoBytes)}, and the session stays in your history.`}
      remove={() => library.deleteVideo(session.id)}
      onClose={onClose}
    />
  );
}
