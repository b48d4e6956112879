import fc from 'fast-check';
import { splitAnnexB } from '../../../modules/timelapse/src/h264/units';

test('start codes are found wherever they lie, in a view at any offset', () => {
  const bytes = fc.array(fc.constantFrom(0, 0, 0, 1, 1, 2, 0x65), { maxLength: 40, size: 'max' });
  const textOf = (data) => String.fromCharCode(...data);
  fc.assert(
    fc.property(bytes, fc.nat(4), (values, offset) => {
      const data = Uint8Array.from(values).subarray(offset);
      const [, ...padded] = textOf(data).split('\0\0\x01');
      expect(splitAnnexB(data).map(textOf)).toEqual(padded.map((unit) => unit.replace(/\0+$/, '')));
    }),
    { numRuns: 1000 },
  );
});
