import fc from 'fast-check';
import { historyOf, killAtEveryWrite, launchWith, runningSession, sessionNumber } from './storage';

const history = historyOf(130);
const moved = history[19];
const inSessions = (key) => key.startsWith('sessions');

async function record({ repository }) {
  await repository.save(runningSession());
  await repository.save(sessionNumber(0));
}

/** Killed after a session has reached its page, and before `sessions` has let go of it. */
async function launchWithTwoCopies() {
  const app = await launchWith(history);
  app.store.killAtWrite(4);
  await record(app);
  expect(app.keysHolding(moved.id).filter(inSessions)).toEqual(['sessions', 'sessions:2']);
  return app.relaunch();
}

test('a kill at any write of a session loses no finished session and doubles none', async () => {
  const { store } = await launchWith(history);
  const writes = await killAtEveryWrite(store.data, record, async ({ repository }) => {
    const older = (await repository.list()).filter(({ id }) => id !== sessionNumber(0).id);
    expect(older).toEqual(history);
  });
  expect(writes).toBe(4);
});

test('of two copies the one in `sessions` wins, also once it has moved on', async () => {
  const app = await launchWithTwoCopies();
  app.store.killAtWrite(2);
  await app.repository.save({ ...moved, note: 'newer' });
  const next = await app.relaunch();
  await next.repository.save(sessionNumber(-1));
  expect(next.keysHolding(moved.id).filter(inSessions)).toEqual(['sessions:2']);
  expect((await (await next.relaunch()).repository.get(moved.id)).note).toBe('newer');
});

test('deleting removes both copies', async () => {
  const app = await launchWithTwoCopies();
  await app.repository.delete(moved.id);
  expect(app.keysHolding(moved.id)).toEqual([]);
});

test('a kill at any write of a deletion leaves the row, or nothing of the session', async () => {
  const { store } = await launchWith(history);
  const { id } = history[3];
  const writes = await killAtEveryWrite(
    store.data,
    ({ library }) => library.deleteSession(id),
    async ({ repository, library, keysHolding }) => {
      if (await repository.get(id)) await library.deleteSession(id);
      expect(keysHolding(id)).toEqual([]);
    },
  );
  expect(writes).toBeGreaterThan(2);
});

test('a kill while a page that has outgrown its value is split loses nothing', async () => {
  const { store } = await launchWith(history);
  const longer = history.map((session) => ({ session: { ...session, note: '🙂'.repeat(500) } }));
  const writes = await killAtEveryWrite(
    store.data,
    ({ repository }) => repository.saveMany(longer),
    async ({ repository }) => {
      expect((await repository.list()).map((one) => ({ ...one, note: '' }))).toEqual(history);
    },
  );
  expect(writes).toBeGreaterThan(3);
});

test('through any faults and kills, a session is as last saved, or as changed since', async () => {
  const number = fc.integer({ min: -5, max: 30 });
  const keys = fc.constantFrom(/./, 'sessions', /^sessions:\d/, 'all keys');
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.record({ save: number, note: fc.string() }) },
    { weight: 2, arbitrary: fc.record({ remove: number }) },
    { weight: 2, arbitrary: fc.record({ relaunch: fc.constant(true) }) },
    fc.record({ failWrites: fc.integer({ min: 1, max: 5 }), keys }),
    fc.record({ killAt: fc.integer({ min: 1, max: 4 }) }),
  );
  const start = historyOf(26);

  async function run(steps) {
    let app = await launchWith(start);
    // For each id, the values it may have after a kill: the last saved, and all since.
    const allowed = new Map(start.map((session) => [session.id, [session]]));
    async function change(id, value, writing) {
      allowed.set(id, [...(allowed.get(id) ?? [null]), value]);
      if (await writing) allowed.forEach((values) => values.splice(0, values.length - 1));
    }
    for (const next of [...steps, { relaunch: true }]) {
      const session = sessionNumber(next.save ?? next.remove ?? 0, { note: next.note });
      if ('save' in next) await change(session.id, session, app.repository.save(session));
      if ('remove' in next) await change(session.id, null, app.repository.delete(session.id));
      if (next.failWrites) app.store.failWrites(next.failWrites, next.keys);
      if (next.killAt) app.store.killAtWrite(next.killAt);
      if (!next.relaunch) continue;
      const witness = await app.relaunch();
      for (const [id, values] of allowed) {
        const found = await witness.repository.get(id);
        expect(values).toContainEqual(found);
        allowed.set(id, [found]);
      }
      app = await witness.relaunch();
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), run), {
    numRuns: 150,
  });
});
