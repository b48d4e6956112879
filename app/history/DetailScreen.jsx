import { useState } from 'react';
import { Group } from '../../components/Group';
import { SessionReview } from '../../components/review/SessionReview';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { useDraft } from '../../context/draft';
import { useRouteSession } from '../../context/routeSession';
import { DeleteSessionDialog, DeleteVideoDialog } from './DeleteDialogs';

export function DetailScreen() {
  const session = useRouteSession();
  if (!session) return <ScreenFrame />;
  return (
    <SessionReview
      key={session.id}
      back
      session={session}
      fields={<NoteField session={session} />}
      actions={<Deletions session={session} />}
    />
  );
}

function NoteField({ session }) {
  return (
    <TextField
      multiline
      label="Note"
      placeholder="What did you work on?"
      most={MAX_NOTE_LENGTH}
      {...useDraft(session, 'note')}
    />
  );
}

function Deletions({ session }) {
  const [asking, setAsking] = useState(null);
  const dialog = { session, onClose: () => setAsking(null) };
  return (
    <>
      <Group>
        {session.videoPath && (
          <Row
            danger
            icon="videocam-off-outline"
            label="Delete video only"
            detail="Frees its space and keeps the time"
            onPress={() => setAsking('video')}
          />
        )}
        <Row danger icon="trash-outline" label="Delete" onPress={() => setAsking('session')} />
      </Group>
      {asking === 'video' && <DeleteVideoDialog {...dialog} />}
      {asking === 'session' && <DeleteSessionDialog {...dialog} />}
    </>
  );
}
