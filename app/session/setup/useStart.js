import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCameraPermission } from '../../../context/cameraStage';
import { useServices } from '../../../context/services';

/**
 * The ways to start a session with these `choices`. When filming needs the student's answer first,
 * `obstacle` is `{ denied: true }` or `{ freeBytes, neededBytes }`.
 */
export function useStart(choices) {
  const { recorder, cameraPermission, haptics } = useServices();
  const permission = useCameraPermission();
  const [obstacle, setObstacle] = useState(null);

  function begin(videoEnabled) {
    Keyboard.dismiss();
    haptics.tap();
    recorder.start({ ...choices, videoEnabled });
  }

  async function film() {
    const status = permission === 'undetermined' ? await cameraPermission.request() : permission;
    const found = status === 'granted' ? await recorder.lacksRoom() : { denied: true };
    if (found) setObstacle(found);
    else begin(true);
  }

  return {
    obstacle,
    dismiss: () => setObstacle(null),
    film,
    filmAnyway: () => begin(true),
    timeOnly: () => begin(false),
  };
}
