import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { RunningTime } from '../../../components/RunningTime';
import { CORNER, SPACE } from '../../../constants/theme';
import { themedStyles } from '../../../context/palette';
import { useRecorder } from '../../../context/recording';
import { formatClock, formatCount } from '../../../utils/format';

/** The width of "00:00:00" in bold tabular Inter, with a little to spare. */
const CLOCK_EMS = 4.6;

function statusWords({ status, videoEnabled }, capturing) {
  if (status === 'finalizing') return 'Saving';
  if (status === 'paused') return 'Paused';
  return videoEnabled && capturing ? 'Recording' : 'Timing';
}

/** The clock, as large as `width` allows, under the session's status and its gaps counter. */
export function ClockFace({ session, width, caption, gapCount, onPressGaps }) {
  const styles = useStyles();
  const capturing = useRecorder((s) => s.capturing);
  const fontSize = Math.floor(width / CLOCK_EMS);
  return (
    <View style={{ width }}>
      <View style={styles.status}>
        <View
          testID={capturing ? 'capturing' : undefined}
          style={[styles.dot, capturing && styles.red]}
        />
        <AppText weight="semibold" mostScale={1.6}>
          {statusWords(session, capturing)}
        </AppText>
        <AppText color="quiet" mostScale={1.6} numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
        <Chip
          label={formatCount(gapCount, session.videoEnabled ? 'gap' : 'pause')}
          onPress={onPressGaps}
        />
      </View>
      <RunningTime
        testID="elapsed"
        role="timer"
        format={formatClock}
        weight="bold"
        color={session.status === 'paused' ? 'quiet' : 'text'}
        centered
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.xs },
  caption: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: CORNER.pill, backgroundColor: palette.quiet },
  red: { backgroundColor: palette.danger },
}));
