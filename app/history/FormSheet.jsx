import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { Sheet } from '../../components/Sheet';

/** A sheet that asks before it closes on text that was `typed` and not saved. */
export function FormSheet({ title, typed, onClose, children }) {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet title={title} onClose={typed ? () => setAsking(true) : onClose}>
      {children}
      {asking && (
        <Dialog
          title="Discard what you typed?"
          actions={[{ label: 'Discard', kind: 'danger', onPress: () => onClose() }]}
          closeLabel="Keep editing"
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
