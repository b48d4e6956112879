import { useState } from 'react';
import { useAttempt } from '../context/attempt';
import { useServices } from '../context/services';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';

/** The two answers to the notice that a safety copy holds missing sessions. */
export function SafetyCopyOffer() {
  const { safetyCopy } = useServices();
  const { attempt, busy, error } = useAttempt();
  const [asking, setAsking] = useState(false);

  function discard() {
    setAsking(false);
    attempt(safetyCopy.decline);
  }

  return (
    <>
      <Button
        small
        label="Restore history"
        disabled={busy}
        onPress={() => attempt(safetyCopy.restore)}
      />
      <Button
        small
        kind="dangerTinted"
        label="Discard the copy"
        disabled={busy}
        onPress={() => setAsking(true)}
      />
      <ErrorText message={error} />
      {asking && (
        <Dialog
          title="Discard the safety copy?"
          message="The missing sessions cannot be brought back afterwards."
          actions={[{ label: 'Discard', kind: 'danger', onPress: discard }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
