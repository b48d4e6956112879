import { SECOND } from '../../constants/limits';
import { withFrame } from '../../utils/anchors';

// While a session runs, its last anchor is also stored by itself, as the tail. A skipped still then
// rewrites a few hundred bytes and not the whole list.

/** The anchors of a session that may have been cut off. */
export async function loadAnchors(repository, sessionId) {
  const anchors = await repository.getAnchors(sessionId);
  const [tail] = await repository.getAnchorTail(sessionId);
  return tail ? [...anchors.filter(([frameIndex]) => frameIndex < tail[0]), tail] : anchors;
}

/** Keeps the stored anchors of one session in step with its clip. */
export function createAnchorLog(repository, { id, intervalSec }, storedAnchors) {
  let anchors = storedAnchors;

  return {
    /** Notes the clip's last frame. Writes nothing while the rhythm holds. */
    async note(frameIndex, time) {
      const before = anchors;
      anchors = withFrame(before, frameIndex, time, intervalSec * SECOND);
      if (anchors === before) return;
      if (anchors.length !== before.length) await repository.saveAnchors(id, anchors);
      await repository.saveAnchorTail(id, anchors.slice(-1));
    },
    /** Leaves the whole list where a finished session's readers look for it. */
    async seal() {
      if (anchors.length === 0) return;
      await repository.saveAnchors(id, anchors);
      await repository.saveAnchorTail(id, []);
    },
  };
}
