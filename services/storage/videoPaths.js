import { thumbnailPathOf } from '../../modules/timelapse';

export const VIDEOS_FOLDER = 'videos';

/** The only files that a session may name, relative to the documents folder. */
export function videoPathsOf({ id }) {
  const videoPath = `${VIDEOS_FOLDER}/${id}.mp4`;
  return { videoPath, thumbnailPath: thumbnailPathOf(videoPath) };
}
