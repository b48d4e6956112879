export const VIDEOS_FOLDER = 'videos';

/** The only files that a session may name, relative to the documents folder. */
export const videoPathsOf = ({ id }) => ({
  videoPath: `${VIDEOS_FOLDER}/${id}.mp4`,
  thumbnailPath: `${VIDEOS_FOLDER}/${id}.jpg`,
});
