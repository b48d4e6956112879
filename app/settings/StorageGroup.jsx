import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { useAttempt } from '../../context/attempt';
import { useForeground } from '../../context/foreground';
import { useRecorder } from '../../context/recording';
import { useServices } from '../../context/services';
import { formatBytes } from '../../utils/format';

/** Free and used storage, measured whenever the screen comes to the front, and on request. */
export function useUsage() {
  const { library } = useServices();
  const foreground = useForeground();
  const inFront = useIsFocused() && foreground;
  const [usage, setUsage] = useState(null);
  const measure = useCallback(
    () => library.usage().then(setUsage, () => setUsage(null)),
    [library],
  );
  useEffect(() => {
    if (inFront) measure();
  }, [inFront, measure]);
  return [usage, measure];
}

export function StorageGroup({ usage, onChange }) {
  const { library } = useServices();
  const filming = useRecorder((s) => Boolean(s.session?.videoEnabled));
  const { attempt, busy, error, clearError } = useAttempt(
    'Some videos could not be deleted. Please try again.',
  );
  const [asking, setAsking] = useState(false);
  const size = (name) => (usage ? formatBytes(usage[name]) : '–');

  function close() {
    clearError();
    setAsking(false);
  }

  async function deleteAll() {
    if (await attempt(library.deleteAllVideos)) close();
    onChange();
  }

  return (
    <>
      <Group title="Storage">
        <Row
          accessible
          testID="storage-used"
          icon="film-outline"
          label="Used by videos"
          value={size('videoBytes')}
        />
        <Row
          accessible
          testID="storage-free"
          icon="server-outline"
          label="Free storage"
          value={size('freeBytes')}
        />
        <Row
          danger
          icon="trash-outline"
          label="Delete all videos (keep history)"
          disabled={usage?.videoBytes === 0}
          onPress={() => setAsking(true)}
        />
      </Group>
      {asking && (
        <Dialog
          title="Delete all videos?"
          message={`Your sessions and their times stay in History${filming ? ', and the running session keeps its video' : ''}. This cannot be undone.`}
          actions={[
            { label: 'Delete all videos', kind: 'danger', disabled: busy, onPress: deleteAll },
          ]}
          onClose={close}
        >
          <ErrorText message={error} />
        </Dialog>
      )}
    </>
  );
}
