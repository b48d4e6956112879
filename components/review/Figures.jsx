import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { formatBytes, formatClipLength, formatElapsed, formatNumber } from '../../utils/format';
import { wallSpan } from '../../utils/session';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { StatTile, StatTiles } from '../StatTile';
import { SessionMarks } from './SessionMarks';

const LEAST_WIDTH = 140;

/** The studied time, and the wall span that it was part of. */
export function TimeFigures({ session }) {
  return (
    <View style={styles.figures}>
      <Figure icon="timer-outline" label="Studied">
        <AppText variant="display" tabular testID="studied-time">
          {formatElapsed(session.studiedMs)}
        </AppText>
        <SessionMarks session={session} />
      </Figure>
      <Figure icon="time-outline" label="Wall span">
        <AppText variant="title" tabular testID="wall-span">
          {formatElapsed(wallSpan(session))}
        </AppText>
      </Figure>
    </View>
  );
}

const Figure = ({ icon, label, children }) => (
  <Card accessible style={styles.figure}>
    <View style={styles.label}>
      <Icon name={icon} size={15} />
      <AppText variant="overline" color="quiet">
        {label}
      </AppText>
    </View>
    {children}
  </Card>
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
  figures: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACE.sm,
  },
  figure: {
    flexGrow: 1,
    minWidth: LEAST_WIDTH,
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.xs,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginBottom: 'auto' },
});
