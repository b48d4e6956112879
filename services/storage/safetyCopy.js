import { SECOND } from '../../constants/limits';
import { createQueue } from '../../utils/queue';
import { Refusal } from '../../utils/refusal';
import { isFinished } from '../../utils/session';
import { NewerBackup } from './backupFile';
import { createSafetyLedger } from './safetyLedger';

const PATH = 'safety/backup.json';
const IDLE_MS = 3 * SECOND;
const NOTHING = { entries: [], absent: [], known: [], settings: {} };

const standFor = (sessions) => `${sessions.length}:${sessions[0]?.id}`;

/**
 * A backup in the documents folder, because AsyncStorage can wipe itself. It is written again
 * after a change, once the app is idle and no session runs. Sessions that the store has lost stay
 * in it, and are offered at each launch, until the student calls `restore` or `decline`.
 */
export function createSafetyCopy({ repository, backup, files, clock, notices, appState }) {
  const queue = createQueue();
  const ledger = createSafetyLedger({ files });
  const unwanted = new Set();
  let copied = null;
  let offering = false;
  /** Whether the store is known to have everything in the copy that is still wanted. */
  let storeHasAll = false;
  let changes = 0;
  let isBehind = false;
  let started = null;
  let cancelRewrite = () => {};

  const history = () => repository.state.getState().sessions;
  const isRunning = () => !repository.unfinished().every(isFinished);
  const writeLedger = () => ledger.write({ copied, offering, unwanted: [...unwanted] });

  /** Rejects when the copy may be good but cannot be read, so that it is then left alone. */
  async function previewCopy(onProgress) {
    const bytes = await files.readAll(PATH);
    if (!bytes) return NOTHING;
    try {
      const preview = await backup.preview(new TextDecoder().decode(bytes), onProgress);
      const wanted = (entries) => entries.filter(({ session }) => !unwanted.has(session.id));
      return { ...preview, entries: wanted(preview.entries), absent: wanted(preview.absent) };
    } catch (error) {
      if (error instanceof Refusal && !(error instanceof NewerBackup)) return NOTHING;
      throw error;
    }
  }

  function setOffering(isOffering) {
    if (isOffering && !offering) notices.show('safety_copy');
    if (!isOffering) notices.dismiss('safety_copy');
    offering = isOffering;
  }

  /** Offers the sessions that the store has lost, and gives what the next copy must hold on to. */
  async function findLost(onProgress) {
    const lost = await previewCopy(onProgress);
    setOffering(lost.entries.length > 0);
    storeHasAll = !offering;
    // Lost gaps, anchors and settings are simply put back.
    if (repository.hadTrouble()) await backup.restore({ ...lost, entries: [] });
    return { entries: offering ? lost.absent : [], settings: lost.settings };
  }

  async function rewrite() {
    const changesBefore = changes;
    const giveWay = () => {
      if (isRunning() || changes !== changesBefore) throw new Error('The app is no longer idle.');
    };
    giveWay();
    const sessions = history();
    let text = storeHasAll && (await backup.write(giveWay));
    // Writing reads every gap, so it can be what first finds the store damaged.
    if (!text || repository.hadTrouble()) {
      text = await backup.write(giveWay, await findLost(giveWay));
    }
    giveWay();
    await files.writeAll(PATH, text);
    if (changes !== changesBefore) return;
    isBehind = false;
    unwanted.clear();
    copied = storeHasAll ? standFor(sessions) : null;
  }

  /** Work that fails or gives way is done again after the next change, return or launch. */
  const inBackground = (work) => queue.run(() => work().then(writeLedger, writeLedger));

  function rewriteWhenIdle() {
    isBehind = true;
    cancelRewrite();
    // The end of a session is itself a change, so no timer has to wait for it.
    if (!isRunning()) cancelRewrite = clock.after(IDLE_MS, () => inBackground(rewrite));
  }

  function noteChange({ deletedId } = {}) {
    changes += 1;
    copied = null;
    if (deletedId) unwanted.add(deletedId);
    if (!started) return;
    queue.run(writeLedger);
    rewriteWhenIdle();
  }

  async function check() {
    const [before] = await Promise.all([ledger.read(), repository.loadAll()]);
    for (const id of before.unwanted) unwanted.add(id);
    const isSuspect = before.offering || history().length === 0 || repository.hadTrouble();
    const isUnchanged = changes === 0 && before.copied === standFor(history());
    if (isUnchanged) copied = before.copied;
    else if (history().length > 0 || unwanted.size > 0) rewriteWhenIdle();
    if (isSuspect) await findLost();
    else storeHasAll = isUnchanged;
  }

  const answerOffer = (answer) =>
    queue.run(async () => {
      await answer(await previewCopy());
      setOffering(false);
      noteChange();
    });

  repository.watch(noteChange);
  appState.subscribe(() => isBehind && noteChange());

  return {
    /** Checks the store against the copy, then follows changes. Never rejects. */
    start: () => (started ??= inBackground(check)),
    restore: () => answerOffer((lost) => backup.restore(lost)),
    decline: () =>
      answerOffer((lost) => lost.absent.forEach(({ session }) => unwanted.add(session.id))),
    settled: queue.settled,
  };
}
