import { Group } from '../Group';
import { Row } from '../Row';

function whyNoVideo({ origin, videoEnabled }) {
  if (origin === 'manual') return 'You added this session by hand.';
  if (origin === 'imported') return 'This session came from a file.';
  return videoEnabled ? 'The camera took no frames.' : 'This session was timed without the camera.';
}

/** Stands where the player would. `status` is 'none' or 'unavailable'. */
export function MissingClip({ session, status }) {
  const words =
    status === 'none'
      ? { label: 'No video', detail: whyNoVideo(session) }
      : {
          label: 'Video unavailable',
          detail: session.videoPath
            ? 'Its file is missing or cannot be opened. Your time is kept.'
            : 'It is not on this phone. Your time is kept.',
        };
  return (
    <Group>
      <Row icon="videocam-off-outline" iconColor="quiet" {...words} />
    </Group>
  );
}
