import { SECOND } from '../../constants/limits';

// Long enough for a slow phone to open its camera and expose in a dark room.
const TIME_OUT_MS = 10 * SECOND;

const WAIT_AT_END_MS = 2 * SECOND;

/**
 * Asks for one still, from a camera that may fail, answer late or never answer.
 * `uri` resolves to the still, or to null once given up, and rejects on a fault or time-out.
 * `beforeShutter` runs once the camera is ready, and may throw to call the shot off as a fault.
 */
export function requestStill({ camera, clock, files }, beforeShutter) {
  let isWanted = true;
  let isExposing = false;
  let outcome;
  const uri = new Promise((resolve, reject) => {
    outcome = { resolve, reject };
  });

  const closeWith = (settle) => (value) => {
    isWanted = false;
    cancelTimer();
    settle(value);
  };
  const deliver = closeWith(outcome.resolve);
  const fail = closeWith(outcome.reject);
  const giveUp = () => deliver(null);
  let cancelTimer = clock.after(TIME_OUT_MS, () => fail(new Error('The camera did not answer.')));

  async function shoot() {
    await camera.whenReady();
    if (!isWanted) return;
    beforeShutter();
    isExposing = true;
    const taken = await camera.takeStill();
    if (isWanted) deliver(taken);
    else await files.discard(taken);
  }
  shoot().catch(fail);

  return {
    uri,
    giveUp,
    /** The session is ending: wait briefly for a picture being taken, and not for the camera. */
    hurry() {
      cancelTimer();
      if (isWanted && isExposing) cancelTimer = clock.after(WAIT_AT_END_MS, giveUp);
      else giveUp();
    },
  };
}
