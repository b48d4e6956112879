import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { CORNER, SPACE, TOUCH } from '../../constants/theme';
import { themedStyles } from '../../context/palette';
import { useServices } from '../../context/services';
import { formatNumber } from '../../utils/format';
import { exactTimeOfDay } from '../../utils/sessionWords';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const DRAG_SLOP = 6;
const GAP_REACH = 10;
const HEAD_WIDTH = 8;
const STEPS = 20;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTIONS = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

/** A drag sideways or a tap. A drag up or down is left to scroll the screen. */
function scrubGesture(track, timeline, playback) {
  const share = (x) => x / track.getBoundingClientRect().width;
  const follow = ({ x }) => playback.show(timeline.frameAtShare(share(x)));
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .onStart(follow)
      .onUpdate(follow),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_SLOP)
      .onStart(({ x }) => playback.show(timeline.frameAtTap(share(x), share(GAP_REACH)))),
  );
}

/** Play, the time of day of the frame on screen, and a playhead over the bar given as children. */
export function Scrubber({ label, session, timeline, playback, children }) {
  const styles = useStyles();
  const { locale } = useServices();
  const { frame, playing } = useStore(playback.state);
  const [track, setTrack] = useState(null);
  const gesture = useMemo(
    () => scrubGesture(track, timeline, playback),
    [track, timeline, playback],
  );

  const time = timeline.timeOf(frame);
  const timeOfDay = exactTimeOfDay(session, time, locale.uses24HourClock());

  function step(name) {
    const frames = DIRECTIONS[name] * Math.ceil(session.frameCount / STEPS);
    if (frames) playback.show(frame + frames);
  }

  return (
    <>
      <View style={styles.controls}>
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause video' : 'Play'}
          color="onFill"
          onPress={playing ? playback.pause : playback.play}
          style={styles.play}
        />
        <View aria-hidden style={styles.readout}>
          <AppText variant="figure" tabular testID="frame-time">
            {timeOfDay}
          </AppText>
          <AppText variant="detail" color="quiet" tabular>
            {time > session.endedAt
              ? 'After the session’s end'
              : `Frame ${formatNumber(frame + 1)} of ${formatNumber(session.frameCount)}`}
          </AppText>
        </View>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <View
            ref={setTrack}
            accessible
            tabIndex={0}
            role="slider"
            aria-label={label}
            aria-valuemin={1}
            aria-valuemax={session.frameCount}
            aria-valuenow={frame + 1}
            aria-valuetext={timeOfDay}
            accessibilityActions={STEP_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
            onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
            style={styles.track}
          >
            {children}
            <View style={[styles.head, { left: `${timeline.shareOf(time) * 100}%` }]} />
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.xs },
  play: { backgroundColor: palette.accentFill },
  readout: { flex: 1 },
  track: { height: TOUCH, justifyContent: 'center' },
  head: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    width: HEAD_WIDTH,
    marginLeft: -HEAD_WIDTH / 2,
    borderWidth: 2,
    borderRadius: CORNER.pill,
    borderColor: palette.card,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
