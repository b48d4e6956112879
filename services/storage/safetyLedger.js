import * as v from 'valibot';

const PATH = 'safety/ledger.json';

const Ledger = v.object({
  /** Stands for the history that the copy was written from. Null once that has changed. */
  copied: v.nullable(v.string()),
  /** Whether the copy holds sessions that the store lacks, and the student has yet to answer. */
  offering: v.boolean(),
  /** Sessions that the student has deleted or declined, and that may still be in the copy. */
  unwanted: v.array(v.string()),
});

/**
 * A small file beside the safety copy, written at once where the copy has to wait. It spares a
 * launch from reading the copy, and tells a deleted session from a lost one after a kill.
 * It never rejects: without it, the copy is simply compared with the store.
 */
export function createSafetyLedger({ files }) {
  let written = null;
  return {
    async read() {
      try {
        written = new TextDecoder().decode(await files.readAll(PATH));
        return v.parse(Ledger, JSON.parse(written));
      } catch {
        return { copied: null, offering: false, unwanted: [] };
      }
    },
    async write(ledger) {
      const text = JSON.stringify(ledger);
      if (text === written) return;
      written = await files.writeAll(PATH, text).then(
        () => text,
        () => null,
      );
    },
  };
}
