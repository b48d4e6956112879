import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Group } from '../../../components/Group';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../context/services';
import { formatCount } from '../../../utils/format';
import { useJob } from './job';

/**
 * What a file holds, above the button that stores it. `offer` is `{ count, store, label }`, or null
 * while there is nothing to store, and `store(onProgress)` resolves to whether all was saved.
 */
export function PreviewSheet({ fileName, fileKind, offer, onAdded, onClose, children, ...sheet }) {
  const { haptics } = useServices();
  const { run, busy, share, error } = useJob();

  async function accept(onProgress) {
    // After a failed write, the app's own notice takes over.
    if (!(await offer.store(onProgress))) return onClose();
    haptics.success();
    onAdded(offer.count);
  }

  const footer = offer && (
    <>
      <ErrorText message={error} />
      {share !== null && <ProgressBar share={share} label="Adding sessions" />}
      <Button
        label={offer.label ?? `Add ${formatCount(offer.count, 'session')}`}
        disabled={busy}
        onPress={() => run(accept)}
      />
    </>
  );

  return (
    <Sheet {...sheet} footer={footer} onClose={() => busy || onClose()}>
      <Group>
        <Row icon="document-text-outline" label={fileName} detail={fileKind} />
      </Group>
      {children}
    </Sheet>
  );
}
