/** Few enough that a slow phone is done with them within a frame or two. */
export const SLICE_LENGTH = 200;

export function chunk(items, length) {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, index) =>
    items.slice(index * length, (index + 1) * length),
  );
}

/** Hands `work` a long list a slice at a time, and lets the interface breathe in between. */
export async function inSlices(items, { clock, onProgress }, work) {
  let done = 0;
  for (const slice of chunk(items, SLICE_LENGTH)) {
    if (done > 0) await clock.breathe();
    await work(slice);
    done += slice.length;
    onProgress?.(done / items.length);
  }
}

/** Reports one stage of a job, itself 0 to 1, as the stretch `from` to `to` of the whole. */
export const stageOf = (onProgress, from, to) => (fraction) =>
  onProgress?.(from + fraction * (to - from));
