import { SECOND } from '../../../constants/limits';
import { frameTime } from '../../../utils/anchors';
import { shutterTimeOf } from '../../standins/cameraView';
import { stillOf } from '../../standins/encoder';
import { readWithMp4box } from '../../support/mp4box';

// These describe the running session, or else the newest. Times are seconds from its start.
const sessionOf = (phone) => phone.state().session ?? phone.history()[0];

/** Each stored gap as `[reason, from, to]`. */
export async function gapsOf(phone) {
  const { id, startedAt } = sessionOf(phone);
  const seconds = (time) => (time === null ? null : (time - startedAt) / SECOND);
  const gaps = await phone.repository.getGaps(id);
  return gaps.map((gap) => [gap.reason, seconds(gap.startedAt), seconds(gap.endedAt)]);
}

/** When each frame of the clip was really shot, counted from when the phone came on. */
export async function shutterTimesOf(phone, { videoPath } = sessionOf(phone)) {
  if (videoPath === null) return [];
  const { samples } = readWithMp4box(await phone.files.readAll(videoPath));
  const sliceOf = (data) => data.subarray(Buffer.from(data).indexOf('file:') - 1);
  return samples.map(({ data }) => shutterTimeOf(stillOf(sliceOf(data))) / SECOND);
}

/** When the stored anchors say that each frame was shot. */
export async function anchorTimesOf(phone) {
  const { id, startedAt, frameCount } = sessionOf(phone);
  const anchors = await phone.repository.getAnchors(id);
  const timeOf = (_, frameIndex) => (frameTime(anchors, frameIndex) - startedAt) / SECOND;
  return Array.from({ length: frameCount }, timeOf);
}

export async function isClipFinished(phone) {
  return !readWithMp4box(await phone.files.readAll(sessionOf(phone).videoPath)).isFragmented;
}
