import { useDeferredValue, useLayoutEffect } from 'react';
import { useRecorder } from '../../context/recording';
import { useServices } from '../../context/services';
import { Recording } from './recording/Recording';
import { RecoverySheet } from './RecoverySheet';
import { Setup } from './setup/Setup';

/** Setup and Recording are one route, so that Start changes nothing about the camera. */
export function SessionScreen({ navigation }) {
  const { recorder } = useServices();
  const session = useRecorder((s) => s.session);
  const ended = useRecorder((s) => s.ended);
  const interrupted = useRecorder((s) => s.interrupted);
  // The summary is painted before setup is built again beneath it.
  const justRan = useDeferredValue(session !== null);

  useLayoutEffect(() => {
    if (!ended) return;
    navigation.navigate('SessionTab', { screen: 'Summary', params: { id: ended }, initial: false });
    recorder.acknowledgeEnd();
  }, [ended, navigation, recorder]);

  if (session) return <Recording session={session} />;
  if (ended || justRan) return null;
  return (
    <>
      <Setup />
      {interrupted && <RecoverySheet {...interrupted} />}
    </>
  );
}
