import { frameTime } from '../../utils/anchors';
import { createOverlapFinder, wallRange } from '../../utils/overlap';
import { isFinished, toSessionTime } from '../../utils/session';
import { createAnchorLog, loadAnchors } from './anchorLog';
import { closeClip, complete } from './completion';
import { createGapLog } from './gapLog';
import { deadlineOf, interrupted, revived, stopped } from './transitions';

/** The latest moment at which the app is known to have been running. */
function lastSignOfLife(session, gaps, anchors) {
  const gap = gaps[gaps.length - 1];
  const hasFrames = session.frameCount > 0 && anchors.length > 0;
  return Math.max(
    session.startedAt,
    session.lastAliveAt ?? 0,
    session.pauseStartedAt ?? 0,
    gap?.endedAt ?? gap?.startedAt ?? 0,
    hasFrames ? frameTime(anchors, session.frameCount - 1) : 0,
  );
}

/** Deals with the sessions that an earlier run of the app left unfinished. */
export function createRecovery(services) {
  const { repository, timelapse, clock } = services;
  const recoverClip = (session) => closeClip(session, () => timelapse.recover(session.videoPath));

  // The session is saved last, so a recovery that is itself killed starts over from the same facts.
  async function recoverSession(session) {
    const outcome = await recoverClip(session);
    const gaps = await repository.getGaps(session.id);
    const anchors = await loadAnchors(repository, session.id);
    const withClip = { ...session, ...outcome.fields };
    const wasEnded = session.status === 'finalizing';
    const endedAt = session.endedAt ?? lastSignOfLife(withClip, gaps, anchors);
    const ended = (wasEnded ? stopped : interrupted)(withClip, endedAt);

    createGapLog(repository, session, gaps).set(null, ended.endedAt);
    await createAnchorLog(repository, session, anchors).seal();
    await repository.settled();
    if (wasEnded) complete(services, ended, outcome);
    else repository.save(ended);
  }

  async function finishClip(session) {
    const { fields } = await recoverClip(session);
    // The student may have changed the session, or deleted it or its video, in the meantime.
    const current = repository.unfinished().find(({ id }) => id === session.id);
    if (current?.videoPath === session.videoPath) repository.save({ ...current, ...fields });
  }

  function canContinue(session) {
    const now = clock.now();
    const isInTime = Math.max(toSessionTime(session, now), session.endedAt) < deadlineOf(session);
    // Continuing counts the time away, so no other session may have counted any of it.
    const away = { from: wallRange(session).to, to: now };
    const isCounted = createOverlapFinder(repository.state.getState().sessions)(away);
    return isInTime && !isCounted && repository.unfinished().every(isFinished);
  }

  return {
    async recoverAll(sessions) {
      for (const session of sessions) {
        if (!isFinished(session)) await recoverSession(session);
        else if (session.clipUnfinished) await finishClip(session);
      }
    },

    /** `{ session, canContinue }` while an interruption awaits the student's answer, else null. */
    offer() {
      const session = repository.unfinished().find(({ recovery }) => recovery);
      return session ? { session, canContinue: canContinue(session) } : null;
    },

    keep: (session) => repository.save({ ...session, recovery: null }),

    /** Stores the session as running again, with a gap open for the time away, ready for a run. */
    async revive(interruptedSession) {
      const session = revived(interruptedSession);
      await repository.save(session);
      const gaps = createGapLog(repository, session, await repository.getGaps(session.id));
      if (session.status === 'paused') gaps.set('user_pause', session.lastAliveAt);
      else if (session.videoEnabled) gaps.setKilled(session.lastAliveAt);
      await repository.settled();
      return { session, gaps: gaps.list(), anchors: await loadAnchors(repository, session.id) };
    },
  };
}
