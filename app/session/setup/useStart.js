import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAttempt } from '../../../context/attempt';
import { useCameraPermission } from '../../../context/cameraStage';
import { useServices } from '../../../context/services';

/**
 * The ways to start a session with these `choices`. When filming needs the student's answer first,
 * `obstacle` is `{ denied: true }` or `{ freeBytes, neededBytes }`.
 */
export function useStart(choices) {
  const { recorder, cameraPermission, haptics } = useServices();
  const permission = useCameraPermission();
  const { attempt, error } = useAttempt('The session could not start. Please try again.');
  const [obstacle, setObstacle] = useState(null);

  function begin(videoEnabled) {
    Keyboard.dismiss();
    haptics.tap();
    return recorder.start({ ...choices, videoEnabled });
  }

  async function checkAndFilm() {
    const status = permission === 'undetermined' ? await cameraPermission.request() : permission;
    const found = status === 'granted' ? await recorder.lacksRoom() : { denied: true };
    if (found) setObstacle(found);
    else await begin(true);
  }

  return {
    error,
    obstacle,
    dismiss: () => setObstacle(null),
    film: () => attempt(checkAndFilm),
    filmAnyway: () => attempt(() => begin(true)),
    timeOnly: () => attempt(() => begin(false)),
  };
}
