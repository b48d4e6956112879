import { createStore } from 'zustand/vanilla';
import { createRecovery } from './recovery';
import { createRun } from './run';
import { lackOfRoom } from './supplies';
import { started } from './transitions';

const IDLE = {
  session: null,
  frameCount: 0,
  videoBytes: 0,
  gaps: [],
  capturing: false,
  wantsCamera: false,
};

/**
 * Runs study sessions, one at a time. Screens show `state` and call the verbs; a verb that does not
 * fit the moment, such as a second tap, does nothing. docs/recording.md has the rules.
 *
 * state:
 *   session      the running session or null; not replaced on each frame
 *   frameCount, videoBytes, gaps   of that session, live; the last gap may be open
 *   capturing    whether frames are being taken
 *   wantsCamera  whether the session needs the camera view mounted
 *   ended        the id of the session that has just ended, until `acknowledgeEnd`
 *   interrupted  null, or `{ session, canContinue }` for a session that a kill cut short
 */
export function createRecorder(services) {
  const { clock, repository, files } = services;
  const state = createStore(() => ({ ...IDLE, ended: null, interrupted: null }));
  const recovery = createRecovery(services);
  let run = null;
  let launching = null;
  let reviving = null;
  let ending = null;

  function publish(changes) {
    const current = state.getState();
    if (Object.keys(changes).some((key) => changes[key] !== current[key])) state.setState(changes);
  }

  const settings = () => repository.state.getState().settings;
  const publishOffer = () => publish({ interrupted: recovery.offer() });

  function begin(stored) {
    run = createRun(services, stored, { publish, onDeadline: end });
    run.begin();
    publish({ ended: null, interrupted: recovery.offer() });
  }

  async function finishRun() {
    const { id } = await run.end();
    run = null;
    ending = null;
    publish({ ...IDLE, ended: id });
  }

  async function end() {
    if (run) await (ending ??= finishRun());
  }

  async function revive(session) {
    try {
      begin(await recovery.revive(session));
    } finally {
      reviving = null;
    }
  }

  const recover = (sessions) => recovery.recoverAll(sessions).then(publishOffer);

  function launch() {
    // Sessions that cannot be read now are recovered as soon as they can be.
    repository.watch(({ leftOver }) => {
      if (leftOver) launching = launching.then(() => recover(leftOver));
    });
    return recover(repository.unfinished().filter(({ id }) => id !== state.getState().session?.id));
  }

  return {
    state,

    /** Call once the repository has loaded. Start need not wait for it. */
    launch: () => (launching ??= launch()),

    /** Takes `{ subject, camera, videoEnabled, clockInClip }`. The clock runs on return. */
    start(choices) {
      if (run || reviving) return;
      const { intervalSec } = settings();
      begin({ session: started({ ...choices, intervalSec }, clock.now()), gaps: [], anchors: [] });
    },
    pause: () => run?.pause(),
    resume: () => run?.resume(),
    end,
    acknowledgeEnd: () => publish({ ended: null }),

    async keepInterrupted() {
      const offer = recovery.offer();
      const saved = offer && recovery.keep(offer.session);
      publishOffer();
      await saved;
    },

    async continueInterrupted() {
      // The offer is made afresh, as the sheet may have stood open past the 12 hours.
      const offer = recovery.offer();
      if (offer?.canContinue) reviving = revive(offer.session);
      else if (!reviving) publishOffer();
      await reviving;
    },

    studiedNow: () => run?.studiedNow() ?? 0,
    /** The warning before Start: resolves to `{ freeBytes, neededBytes }`, or null for none. */
    lacksRoom: () => lackOfRoom(files, settings()),

    /** Resolves once no still, encode or write is in flight. It needs no timer to fire. */
    async settled() {
      await launching;
      await reviving;
      await run?.settled();
      await ending;
      await repository.settled();
    },
  };
}
