import { createQueue } from '../../utils/queue';
import { studiedTime } from '../../utils/session';
import { createCheckpoints } from './checkpoints';
import { createClip } from './clip';
import { complete } from './completion';
import { createConditions } from './conditions';
import { createFrameLoop } from './frameLoop';
import { createGapLog } from './gapLog';
import { gapReason } from './gapReason';
import { createSessionClock } from './sessionClock';
import { deadlineOf, paused, resumed, stopped } from './transitions';

/**
 * One session, from Start or Continue until it ends. Each event (a tap, the app state, a signal,
 * the timer, a still) records its fact and calls `step`, which works out all that follows from it.
 * `publish` is handed the recorder's live state, and `onDeadline` is asked to end the run at 12 h.
 */
export function createRun(services, stored, { publish, onDeadline }) {
  const { clock, repository, signals, appState, display } = services;
  let { session } = stored;
  let cancelTimer = null;
  let subscriptions = [];

  const currentSession = () => session;
  const queue = createQueue();
  const time = createSessionClock(clock, session);
  const conditions = createConditions(services);
  const gaps = createGapLog(repository, session, stored.gaps);
  const clip = createClip(services, queue, stored);
  const parts = { currentSession, time, conditions, gaps, clip };
  const checkpoints = createCheckpoints(repository, parts);
  const frames = createFrameLoop(services, parts, step);

  /** `at` is when the event happened, if that was before it was heard of. */
  function step(at = time.now()) {
    if (session.status === 'finalizing') return;
    if (at >= deadlineOf(session)) return onDeadline();
    if (time.offset() !== session.clockOffsetMs) store(session);

    const reason = gapReason(session, conditions.facts());
    gaps.set(reason, at);

    const films = session.videoEnabled && session.status === 'recording';
    const wantsCamera = conditions.settleCamera(films);
    frames.update({ ticking: films && conditions.isInFront(), wantsCamera });

    setTimer();
    const capturing = wantsCamera && reason === null;
    publish({ session, ...clip.size(), gaps: gaps.list(), wantsCamera, capturing });
  }

  /** One timer serves frames, checkpoints and the deadline. In the background there is none. */
  function setTimer() {
    cancelTimer?.();
    if (!conditions.isInFront()) return;
    checkpoints.saveIfDue(frames.dueAt());
    const wakeAt = Math.min(frames.dueAt() ?? Infinity, checkpoints.dueAt(), deadlineOf(session));
    cancelTimer = time.wakeAt(wakeAt, () => {
      signals.flush();
      step();
    });
  }

  function store(next) {
    session = { ...next, clockOffsetMs: time.offset() };
    display.keepAwake(session.status === 'recording');
    return checkpoints.save();
  }

  function changeStatus(from, transition) {
    if (session.status !== from) return;
    const now = time.now();
    if (now < deadlineOf(session)) store(transition(session, now));
    step(now);
  }

  function onSignal(signal) {
    conditions.hearSignal(signal);
    if (!conditions.isInFront()) step(time.fromMonotonic(signal.at));
    else step(signal.kind === 'camera_taken' && signal.on ? frames.lostAt() : time.now());
  }

  function onAppState(next) {
    // What was buffered happened before this change, and explains the gap that it may close.
    signals.flush();
    if (session.status === 'finalizing') return;
    const wasInFront = conditions.isInFront();
    conditions.hearAppState(next);
    if (!conditions.isInFront()) checkpoints.save();
    else if (!wasInFront) frames.returned();
    step();
  }

  return {
    /** A session that was paused when it was killed goes on from here too. */
    begin() {
      const now = time.now();
      const saved = store(resumed(session, now));
      // No file is made until the session that names it is stored.
      queue.run(() => saved);
      step(now);
      subscriptions = [appState.subscribe(onAppState), signals.watch(onSignal)];
    },
    pause: () => changeStatus('recording', paused),
    resume: () => changeStatus('paused', resumed),
    /** Stops the clock at once, and resolves to the session once it is completed. Call it once. */
    async end() {
      cancelTimer?.();
      store(stopped(session, time.now()));
      gaps.set(null, session.endedAt);
      publish({ session, gaps: gaps.list(), capturing: false });
      await frames.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      publish({ wantsCamera: false });
      complete(services, session, await clip.close());
      return session;
    },
    studiedNow: () => studiedTime(session, Math.min(time.now(), deadlineOf(session))),
    async settled() {
      await frames.settled();
      await queue.settled();
    },
  };
}
