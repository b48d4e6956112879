import assert from 'node:assert/strict';
import fc from 'fast-check';
import { GAP_REASONS } from '../../../constants/gaps';
import { HOUR, MB, MINUTE, SECOND } from '../../../constants/limits';
import { frameTime } from '../../../utils/anchors';
import { sumOf } from '../../../utils/numbers';
import { isFinished } from '../../../utils/session';
import { shutterTimesOf } from './inspect';
import { createModel } from './model';
import { launchPhone } from './phone';

// Node's assert stands in for expect here, which would take most of the time of 2,000 histories.

const oneOf = fc.constantFrom;

async function wait({ phone, model }, ms) {
  await phone.wait(ms);
  model.wait(ms);
}

async function comeBack(world) {
  if (!world.model.isAway()) return;
  world.phone.comeBack();
  world.model.comeBack();
  await wait(world, 0);
}

const tap = (verb) => async (world, videoEnabled) => {
  await comeBack(world);
  world.phone.recorder[verb]({ videoEnabled });
  world.model[verb]();
};

async function leave(world, [signal, ms]) {
  await comeBack(world);
  world.phone.leave(signal);
  world.model.leave();
  await wait(world, ms);
}

async function changeClock(world, ms) {
  world.phone.clock.shift(ms);
  world.model.changeClock(ms);
  if (world.model.isAway()) await comeBack(world);
  else await wait(world, 30 * SECOND);
}

async function kill({ phone, model }, [downMs, wantsToContinue]) {
  await phone.killAndLaunch(downMs);
  const canContinue = phone.state().interrupted?.canContinue;
  const continues = canContinue && wantsToContinue;
  assert.ok(model.kill({ downMs, continues }).includes(canContinue), 'the offer is right');
  await phone.recorder[continues ? 'continueInterrupted' : 'keepInterrupted']();
}

const signal = ({ phone, model }, [kind, on]) =>
  phone.signals[model.isAway() ? 'buffer' : 'send'](kind, on);

const absence = oneOf(300, 7 * SECOND, MINUTE, 90 * MINUTE, 12 * HOUR - MINUTE, 13 * HOUR);
const nothing = fc.constant(null);

/** For each event: how common it is, its argument, and how it is played. */
const EVENTS = {
  wait: [8, fc.integer({ min: 1, max: 25 * SECOND }), wait],
  start: [4, oneOf(true, true, true, false), tap('start')],
  pause: [2, nothing, tap('pause')],
  resume: [4, nothing, tap('resume')],
  end: [1, nothing, tap('end')],
  leave: [3, fc.tuple(oneOf('lock', 'call', undefined), absence), leave],
  comeBack: [3, nothing, comeBack],
  changeClock: [1, oneOf(-24 * HOUR, -HOUR, -6 * SECOND, 6 * SECOND, 13 * HOUR), changeClock],
  kill: [2, fc.tuple(absence, oneOf(true, true, false)), kill],
  signal: [2, fc.tuple(oneOf('heat', 'camera_taken', 'camera_interrupted'), fc.boolean()), signal],
  stills: [2, oneOf('work', 'fail', 'hang'), ({ phone }, stills) => (phone.view.stills = stills)],
  slowStills: [1, oneOf(300, 4500), ({ phone }, ms) => (phone.view.exposureMs = () => ms)],
  encoderFault: [1, oneOf(1, 2), ({ phone }, count) => phone.encoder.fail('encode', count)],
  freeSpace: [
    2,
    oneOf(0, 70 * MB, 500 * MB),
    ({ phone }, bytes) => phone.files.setFreeBytes(bytes),
  ],
  battery: [1, oneOf(0.03, 0.07, 0.5), ({ phone }, level) => (phone.power.level = level)],
};

const event = fc.oneof(
  ...Object.entries(EVENTS).map(([name, [weight, argument]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), argument),
  })),
);

function checkMoment({ phone, model }) {
  assert.equal(phone.recorder.studiedNow(), model.studied());
  const active = phone.repository.unfinished().filter((session) => !isFinished(session));
  assert.equal(active.length, model.isRunning() ? 1 : 0);
  if (model.isAway() || !model.isRunning()) assert.equal(phone.view.isMounted, false);
}

function checkGaps(session, gaps) {
  const edges = gaps.flatMap(({ startedAt, endedAt }) => [startedAt, endedAt]);
  [session.startedAt, ...edges, session.endedAt].reduce((earlier, later) => {
    assert.ok(later !== null && later >= earlier, 'gaps are closed, in order and in the session');
    return later;
  });
  const pauses = gaps.filter(({ reason }) => reason === 'user_pause');
  assert.equal(
    sumOf(pauses, (gap) => gap.endedAt - gap.startedAt),
    session.pausedMs,
  );
  if (!session.videoEnabled) assert.equal(gaps.length, pauses.length);
}

async function checkFrames(phone, session, gaps, trueStart) {
  const anchors = await phone.repository.getAnchors(session.id);
  const shutterTimes = await shutterTimesOf(phone, session);
  assert.equal(session.frameCount, shutterTimes.length);
  shutterTimes.forEach((seconds, frameIndex) => {
    const shot = session.startedAt + Math.round(seconds * SECOND) - trueStart;
    const noted = frameTime(anchors, frameIndex);
    assert.ok(Math.abs(shot - noted) < session.intervalSec * SECOND, 'anchors date the frame');
    const holdsFrame = (gap) => gap.startedAt < shot && noted < gap.endedAt;
    assert.equal(gaps.find(holdsFrame), undefined);
  });
}

test('2,000 random histories agree with a simple model', async () => {
  const seen = { frames: 0, reasons: new Set(), statuses: new Set() };

  async function playHistory(intervalSec, lag, events) {
    const phone = await launchPhone({ intervalSec, encoder: { lag } });
    const world = { phone, model: createModel() };
    const ids = new Set();
    for (const [name, argument] of [['start', true], ...events, ['end']]) {
      await EVENTS[name][2](world, argument);
      await wait(world, 1);
      if (phone.state().session?.status === 'finalizing') await wait(world, 2 * SECOND);
      checkMoment(world);
      if (phone.state().session) ids.add(phone.state().session.id);
    }

    await phone.killAndLaunch();
    assert.equal(phone.history().length, world.model.sessions.length);
    for (const [position, id] of [...ids].entries()) {
      const { status, least, most, startedAt } = world.model.sessions[position];
      const session = await phone.repository.get(id);
      const gaps = await phone.repository.getGaps(id);
      assert.equal(session.status, status);
      assert.ok(least <= session.studiedMs && session.studiedMs <= most, 'the time is kept');
      checkGaps(session, gaps);
      await checkFrames(phone, session, gaps, startedAt);
      seen.frames += session.frameCount;
      seen.statuses.add(status);
      gaps.forEach(({ reason }) => seen.reasons.add(reason));
    }
  }

  const history = fc.array(event, { maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(oneOf(1, 4, 4, 7, 30), oneOf(0, 2), history, playHistory), {
    numRuns: 2000,
  });
  expect(seen.reasons).toEqual(new Set(GAP_REASONS));
  expect(seen.statuses).toEqual(new Set(['completed', 'interrupted']));
  expect(seen.frames).toBeGreaterThan(10_000);
});
