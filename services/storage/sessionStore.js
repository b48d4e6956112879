import { isFinished } from '../../utils/session';
import { inSlices } from '../../utils/slices';
import { createSessionHead } from './sessionHead';
import { createSessionIndex, isUnfinished, newestFirst } from './sessionIndex';
import { createSessionPages } from './sessionPages';
import { takeFitting } from './valueSize';

const NEWEST_IN_HEAD = 20;

/** Keeps the sessions: decides which belong in `sessions` and which on pages, and in what order. */
export function createSessionStore({ guarded, writes, state, clock, onChange }) {
  const index = createSessionIndex();
  const head = createSessionHead({ guarded, index });
  const pages = createSessionPages({ guarded, index });
  let plannedFor = null;

  function publish() {
    const sessions = index.finished();
    if (sessions !== state.getState().sessions) state.setState({ sessions });
  }

  function newestBeside(others) {
    const newest = index.finished().slice(0, NEWEST_IN_HEAD);
    return takeFitting(
      newest.filter((session) => !others.includes(session)),
      others,
    );
  }

  async function load() {
    const read = await head.read();
    publish();
    const leftOver = index.unfinished().filter((session) => read.includes(session));
    if (leftOver.length > 0) onChange({ leftOver });
  }

  async function loadPages() {
    try {
      for (let slice = 0; await writes.inTurn(pages.readSome); slice += 1) {
        if (slice === 0) publish();
        await clock.breathe();
      }
    } catch {
      // The pages could not be listed. The student has been told, and a later write tries again.
    }
    state.setState({ sessions: index.finished(), complete: true });
  }

  async function writeHead() {
    await load();
    // A session leaves only once a page has it, so a kill in between leaves two copies, never none.
    const unpaged = head.held().filter((session) => !pages.holds(session));
    const staying = [...new Set([...index.unfinished(), ...unpaged])];
    await head.write([...staying, ...newestBeside(staying)].sort(newestFirst));
  }

  async function writePages() {
    // Only with every page read is it known where else a session has a copy.
    if (await pages.readSome()) return true;
    publish();
    if (plannedFor !== index.finished()) {
      plannedFor = index.finished();
      const inHead = new Set(newestBeside(index.unfinished()));
      pages.plan(plannedFor.filter((session) => !isUnfinished(session) && !inHead.has(session)));
    }
    return pages.writeNext();
  }

  // `sessions` comes first so that the time is safe soonest, and last to let go of what has moved.
  function writeAll(onProgress) {
    pages.retryFailed();
    let most = 0;
    return writes.write([writeHead, writePages, writeHead], () => {
      const left = pages.countUnwritten() + 1;
      most = Math.max(most, left);
      onProgress?.(1 - left / most);
    });
  }

  return {
    get: index.get,
    unfinished: index.unfinished,
    load: () => writes.inTurn(load),
    loadPages,

    /** Tries the keys whose read failed once more. */
    async readAgain() {
      await writes.inTurn(load);
      pages.retryFailed();
      await loadPages();
    },

    save(session) {
      index.change(session.id, session);
      publish();
      if (isFinished(session)) onChange();
      return isUnfinished(session) ? writes.write([writeHead]) : writeAll();
    },

    /** Taking them in, showing them and giving them pages are each too long to share a task. */
    async saveMany(sessions, onProgress) {
      await inSlices(sessions, { clock }, (slice) => {
        for (const session of slice) index.change(session.id, session);
      });
      publish();
      if (sessions.length > 0) onChange();
      await clock.breathe();
      return writeAll(onProgress);
    },

    delete(id) {
      index.change(id, null);
      publish();
      onChange({ deletedId: id });
      return writeAll();
    },
  };
}
