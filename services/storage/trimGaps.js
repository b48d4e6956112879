/** The gaps as far as they fall before `end`. */
export const trimGaps = (gaps, end) =>
  gaps
    .filter(({ startedAt }) => startedAt < end)
    .map((gap) => (gap.endedAt !== null && gap.endedAt <= end ? gap : { ...gap, endedAt: end }));
