import { sumOf } from '../../utils/numbers';
import { wallRange } from '../../utils/overlap';
import { createQueue } from '../../utils/queue';
import { Refusal } from '../../utils/refusal';
import { isFinished, newSession, studiedTime, toSessionTime } from '../../utils/session';
import { inSlices } from '../../utils/slices';
import { subjectKey } from '../../utils/subjects';
import { cleanNote, cleanSubject } from '../../utils/text';
import { gapCutShort, refuseImpossible, refuseOverlap, withEnd } from './corrections';
import { VIDEOS_FOLDER, videoPathsOf } from './videoPaths';

const filesOf = (session) => Object.values(videoPathsOf(session));

/** The frame count stays: it is what tells "Video unavailable" from "No video". */
const withoutVideo = (session) => ({
  ...session,
  videoPath: null,
  thumbnailPath: null,
  videoBytes: 0,
  clipUnfinished: undefined,
});

function oneAtATime(actions) {
  const queue = createQueue();
  const queued = ([name, action]) => [name, (...args) => queue.run(() => action(...args))];
  return Object.fromEntries(Object.entries(actions).map(queued));
}

/**
 * What the student does to finished sessions. What cannot be done rejects with a `Refusal`.
 * Changes run one at a time, so a double tap cannot count the same time twice.
 */
export function createLibrary({ repository, files, clock, locale }) {
  const saveAll = (sessions) => repository.saveMany(sessions.map((session) => ({ session })));

  async function getFinished(id) {
    const session = await repository.get(id);
    if (!session) throw new Refusal('That session has been deleted.');
    if (!isFinished(session)) throw new Refusal('That session is still running. End it first.');
    return session;
  }

  const update = async (id, change) => repository.save(change(await getFinished(id)));

  async function removeFiles(paths) {
    await inSlices(paths, { clock }, (slice) =>
      Promise.all(slice.map((path) => files.remove(path))),
    );
  }

  const changes = {
    describe: (id, { subject, note }) =>
      update(id, (session) => ({
        ...session,
        subject: cleanSubject(subject ?? session.subject),
        note: cleanNote(note ?? session.note),
      })),

    // Files go first: that frees the room which the store needs on a full disk.
    async deleteSession(id) {
      await removeFiles(filesOf(await getFinished(id)));
      await repository.delete(id);
    },

    async deleteVideo(id) {
      await removeFiles(filesOf(await getFinished(id)));
      await update(id, withoutVideo);
    },

    /** Files that no session names go too. The running session keeps its own. */
    async deleteAllVideos() {
      const paths = (await files.list(VIDEOS_FOLDER)).map(({ path }) => path);
      const sessions = await repository.list();
      const spared = sessions.filter((session) => !isFinished(session)).flatMap(filesOf);
      const filmed = sessions.filter(
        (one) => isFinished(one) && (one.videoPath || one.thumbnailPath),
      );
      const ids = new Set(filmed.map(({ id }) => id));
      await removeFiles(paths.filter((path) => !spared.includes(path)));
      await saveAll((await repository.list()).filter(({ id }) => ids.has(id)).map(withoutVideo));
    },

    async changeEnd(id, wallTime) {
      const session = await getFinished(id);
      const { from, to } = wallRange(session);
      if (wallTime === to) return;
      refuseImpossible({ from, to: wallTime }, clock.now());
      const [{ gaps, partial }] = await repository.getEntries([session]);
      if (partial) throw new Refusal('The pauses of this session could not be read. Try again.');
      // Only the added stretch is checked, so a session can always be made shorter.
      refuseOverlap({ from: to, to: wallTime }, await repository.list(), { clock, locale });
      const endedAt = toSessionTime(session, wallTime);
      const gap = gapCutShort(session, gaps, endedAt);
      // Both change in memory at once, so a screen that sees the new end reads the new gap.
      await Promise.all([
        repository.save(withEnd(await getFinished(id), gaps, endedAt)),
        gap && repository.closeGap(id, gap.id, endedAt),
      ]);
    },

    async addSession({ subject = '', note = '', startedAt, endedAt }) {
      const range = { from: startedAt, to: endedAt };
      refuseImpossible(range, clock.now());
      refuseOverlap(range, await repository.list(), { clock, locale });
      const untimed = newSession({
        subject: cleanSubject(subject),
        note: cleanNote(note),
        startedAt,
        endedAt,
        status: 'completed',
        origin: 'manual',
        edited: true,
      });
      const session = { ...untimed, studiedMs: studiedTime(untimed) };
      await repository.save(session);
      return session;
    },

    /** Renaming to a subject that exists merges the two, under the spelling given. */
    async renameSubject(from, to) {
      const subject = cleanSubject(to);
      if (!subject) throw new Refusal('Give the subject a name.');
      const keys = [subjectKey(from), subjectKey(subject)];
      const renamed = (await repository.list()).filter(
        (one) =>
          isFinished(one) && one.subject !== subject && keys.includes(subjectKey(one.subject)),
      );
      await saveAll(renamed.map((session) => ({ ...session, subject })));
    },
  };

  async function usage() {
    const [freeBytes, videos] = await Promise.all([files.freeBytes(), files.list(VIDEOS_FOLDER)]);
    return { freeBytes, videoBytes: sumOf(videos, ({ bytes }) => bytes) };
  }

  return { ...oneAtATime(changes), usage };
}
