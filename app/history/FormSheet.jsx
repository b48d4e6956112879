import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../context/announcement';

const QUESTION = 'Discard what you typed?';

/** A sheet that asks before it closes on text that was `typed` and not saved. */
export function FormSheet({ title, typed, onClose, children }) {
  const [asking, setAsking] = useState(false);
  useAnnouncement(asking && QUESTION);
  const question = (
    <>
      <AppText variant="heading" role="alert" centered>
        {QUESTION}
      </AppText>
      <Button kind="danger" label="Discard" onPress={() => onClose()} />
      <Button kind="tinted" label="Keep editing" onPress={() => setAsking(false)} />
    </>
  );
  return (
    <Sheet
      title={title}
      footer={asking && question}
      onClose={typed ? () => setAsking(true) : onClose}
    >
      {children}
    </Sheet>
  );
}
