import fc from 'fast-check';
import { createOverlapFinder } from '../../../utils/overlap';

test('it finds an overlapping session exactly when comparing with each one does', () => {
  const NOW = 60;
  const time = fc.integer({ min: 0, max: NOW });
  const session = fc
    .tuple(time, fc.option(fc.nat(15), { freq: 20 }), fc.integer({ min: -5, max: 5 }))
    .map(([startedAt, length, clockOffsetMs]) => ({
      startedAt,
      endedAt: length === null ? null : startedAt + length,
      clockOffsetMs,
    }));

  const property = fc.property(fc.array(session), time, fc.nat(10), (sessions, from, length) => {
    const to = from + length;
    const overlapping = sessions.filter(({ startedAt, endedAt, clockOffsetMs }) => {
      const end = endedAt === null ? NOW : endedAt + clockOffsetMs;
      return Math.min(to, end) > Math.max(from, startedAt + clockOffsetMs);
    });
    const found = createOverlapFinder(sessions, NOW)({ from, to });
    expect(overlapping.length > 0 ? overlapping : [undefined]).toContain(found);
  });
  fc.assert(property, { numRuns: 1000 });
});
