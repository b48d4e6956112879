/** The gaps as far as they fall before `end`. */
export const trimGaps = (gaps, end) =>
  gaps
    .filter(({ startedAt }) => startedAt < end)
    .map((gap) => (gap.endedAt !== null && gap.endedAt <= end ? gap : { ...gap, endedAt: end }));

/** Adds a gap, or replaces the one with the same id. */
export const withGap = (gaps, gap) =>
  gaps.some(({ id }) => id === gap.id)
    ? gaps.map((other) => (other.id === gap.id ? gap : other))
    : [...gaps, gap];

export const withGapClosed = (gaps, gapId, endedAt) =>
  gaps.map((gap) => (gap.id === gapId ? { ...gap, endedAt } : gap));
