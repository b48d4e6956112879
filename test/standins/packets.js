import { concat, uint32s } from '../../modules/timelapse/src/bytes';
import { typeOf, UNIT } from '../../modules/timelapse/src/h264/units';

const DELIMITER = [0x09, 0xf0];

const isParameterSet = (unit) => typeOf(unit) === UNIT.sps || typeOf(unit) === UNIT.pps;

const annexB = (units, startCode = [0, 0, 0, 1], padding = []) => ({
  data: concat(units.flatMap((unit) => [startCode, unit, padding])),
  annexB: true,
  parameterSets: [],
});

const PACKAGING = {
  /** As VideoToolbox and WebCodecs do: SPS and PPS come beside each key frame. */
  lengthPrefixed: ({ slices, parameterSets }) => [
    {
      data: concat(slices.flatMap((slice) => [uint32s([slice.length]), slice])),
      annexB: false,
      parameterSets,
    },
  ],
  /** As MediaCodec does: SPS and PPS come once, in a packet of their own. */
  annexB: ({ slices, parameterSets, isFirst }) =>
    isFirst ? [annexB(parameterSets), annexB(slices)] : [annexB(slices)],
  /** As some chips do: all in one packet, with a delimiter, short start codes and padding. */
  paddedAnnexB: ({ slices, parameterSets }) => [
    annexB([DELIMITER, ...parameterSets, ...slices], [0, 0, 1], [0, 0, 0, 0, 0]),
  ],
};

export const FRAMINGS = Object.keys(PACKAGING);

/** One frame's NAL units, as the packets that an encoder of that framing would give. */
export function toPackets(units, framing, isFirst) {
  const slices = units.filter((unit) => !isParameterSet(unit));
  return PACKAGING[framing]({ slices, parameterSets: units.filter(isParameterSet), isFirst });
}
