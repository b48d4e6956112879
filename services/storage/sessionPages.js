import { isWritable } from './guardedStore';
import { takeFitting } from './valueSize';

const PAGE_KEY = /^sessions:(0|[1-9]\d*)$/;
const PAGE_LENGTH = 100;
const PAGES_PER_READ = 3;

const keyOf = (number) => `sessions:${number}`;

/**
 * The keys `sessions:<n>`, which hold the older sessions. New pages take higher numbers, and a
 * session stays on its page, so a change rewrites one page whatever the size of the history.
 * A page that could not be read is never written.
 */
export function createSessionPages({ guarded, index }) {
  /** Each is `{ number, sessions }`, highest number first. */
  const pages = [];
  const pageOf = new Map();
  const unwritten = new Set();
  const failed = [];
  let unread = null;
  let highest = 0;

  function put(session, page) {
    page.sessions.push(session);
    pageOf.set(session.id, page);
  }

  function adopt(number, { value = [], damaged }) {
    const page = { number, sessions: [] };
    pages.push(page);
    // A kill can leave two copies. `sessions` wins over a page, and a higher page over a lower.
    for (const session of value) {
      if (!index.get(session.id)) index.adopt(session);
      if (!pageOf.has(session.id)) put(session, page);
    }
    if (damaged || page.sessions.length < value.length) unwritten.add(page);
  }

  const addPage = () => pages.unshift({ number: ++highest, sessions: [] });

  function append(session) {
    if (pages[0]?.number !== highest || pages[0].sessions.length >= PAGE_LENGTH) addPage();
    put(session, pages[0]);
    unwritten.add(pages[0]);
  }

  return {
    /** Reads the next few pages, newest first, and says whether there were any left to read. */
    async readSome() {
      if (!unread) {
        const keys = (await guarded.keys()).filter((key) => PAGE_KEY.test(key));
        unread = keys.map((key) => Number(PAGE_KEY.exec(key)[1])).sort((a, b) => b - a);
        highest = unread[0] ?? 0;
      }
      const numbers = unread.splice(0, PAGES_PER_READ);
      if (numbers.length === 0) return false;
      (await guarded.read(numbers.map(keyOf))).forEach((reading, position) => {
        if (isWritable(reading)) adopt(numbers[position], reading);
        if (reading.failed) failed.push(numbers[position]);
      });
      pages.sort((a, b) => b.number - a.number);
      return true;
    },

    /** Has `readSome` try the pages whose read failed once more. */
    retryFailed: () => void unread?.push(...failed.splice(0)),

    /** Gives a page to each of `older` that has none, and finds the pages that are out of date. */
    plan(older) {
      older
        .filter(({ id }) => !pageOf.has(id))
        .reverse()
        .forEach(append);
      for (const page of pages) {
        if (page.sessions.some((session) => index.get(session.id) !== session)) unwritten.add(page);
      }
    },

    /** Writes the highest page that is out of date, and says whether there are more. */
    async writeNext() {
      const page = pages.find((candidate) => unwritten.has(candidate));
      if (!page) return false;
      for (const { id } of page.sessions) if (!index.get(id)) pageOf.delete(id);
      const current = page.sessions.map(({ id }) => index.get(id)).filter(Boolean);
      page.sessions = takeFitting(current, []);
      if (page.sessions.length < current.length) {
        // The overflow takes a higher page, so it is written before this one lets go of it.
        addPage();
        current.slice(page.sessions.length).forEach(append);
        return true;
      }
      await guarded.write([[keyOf(page.number), current.length > 0 ? current : null]]);
      unwritten.delete(page);
      return unwritten.size > 0;
    },

    /** Whether a page in the store has this session as it is now. */
    holds(session) {
      const page = pageOf.get(session.id);
      return Boolean(page) && !unwritten.has(page) && page.sessions.includes(session);
    },

    countUnwritten: () => unwritten.size,
  };
}
