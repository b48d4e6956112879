import { createFakeEncoder } from '../../standins/encoder';
import { createFfmpegEncoder } from '../../standins/ffmpegEncoder';
import { FRAMINGS } from '../../standins/packets';
import { PACKET_CONTRACT, PICTURE_CONTRACT } from '../../support/encoderContract';
import { sizeOfCard } from '../../support/testCard';

describe.each(FRAMINGS)('the fake encoder, lagging, with %s packets', (framing) => {
  test.each(Object.entries(PACKET_CONTRACT))('%s', (promise, check) =>
    check(createFakeEncoder({ framing, lag: 2, sizeOf: sizeOfCard }), expect),
  );
});

describe('the ffmpeg encoder', () => {
  test.each(Object.entries({ ...PACKET_CONTRACT, ...PICTURE_CONTRACT }))('%s', (promise, check) =>
    check(createFfmpegEncoder(), expect),
  );
});
