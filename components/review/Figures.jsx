import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { formatBytes, formatClipLength, formatElapsed, formatNumber } from '../../utils/format';
import { wallSpan } from '../../utils/session';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { StatTile, StatTiles } from '../StatTile';
import { SessionMarks } from './SessionMarks';

/** The studied time, and the wall span that it was part of. */
export function TimeFigures({ session }) {
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure label="Studied" ms={session.studiedMs} variant="display" testID="studied-time" />
        <Figure label="Wall span" ms={wallSpan(session)} variant="figure" testID="wall-span" />
      </View>
      <SessionMarks session={session} />
    </Card>
  );
}

const Figure = ({ label, ms, ...props }) => (
  <View accessible style={styles.figure}>
    <AppText variant="overline" color="quiet">
      {label}
    </AppText>
    <AppText tabular {...props}>
      {formatElapsed(ms)}
    </AppText>
  </View>
);

export const ClipFigures = ({ session }) => (
  <StatTiles>
    {session.videoPath && (
      <>
        <StatTile
          icon="film-outline"
          label="Video"
          value={formatClipLength(session.videoDurationSec)}
          testID="video-length"
        />
        <StatTile
          icon="server-outline"
          label="Size"
          value={formatBytes(session.videoBytes)}
          testID="video-size"
        />
      </>
    )}
    <StatTile
      icon="images-outline"
      label="Frames"
      value={formatNumber(session.frameCount)}
      testID="frame-count"
    />
    {!session.videoPath && (
      <StatTile icon="timer-outline" label="Interval" value={`${session.intervalSec} s`} />
    )}
  </StatTiles>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  figure: { flexGrow: 1, minWidth: 110, justifyContent: 'space-between' },
});
