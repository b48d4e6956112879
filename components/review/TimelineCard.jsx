import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../context/services';
import { formatSpan, formatTimeOfDay } from '../../utils/format';
import { toWallTime } from '../../utils/session';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Scrubber } from './Scrubber';
import { STRETCH_LABELS, Stretches } from './Stretches';

const BAR_HEIGHT = 24;
const SWATCH_SIZE = 12;

// A gap of a few seconds still shows in a session of many hours.
const LEAST_GAP_SHARE = 0.01;

function barParts({ stretches, shareOf }) {
  const gapsLast = [...stretches.filter(({ gap }) => !gap), ...stretches.filter(({ gap }) => gap)];
  return gapsLast.map(({ kind, from, to, gap }) => {
    const length = Math.max(shareOf(to) - shareOf(from), gap ? LEAST_GAP_SHARE : 0);
    return { kind, length, start: Math.min(shareOf(from), 1 - length) };
  });
}

const totalWords = ({ kind, ms }) => `${STRETCH_LABELS[kind]} ${formatSpan(ms)}`;

/** The session as one bar. Given the clip's `playback`, the bar is also the player's control. */
export function TimelineCard({ session, timeline, playback }) {
  const uses24HourClock = useServices().locale.uses24HourClock();
  const [start, end] = [session.startedAt, session.endedAt].map((time) =>
    formatTimeOfDay(toWallTime(session, time), uses24HourClock),
  );
  const label = [`Timeline from ${start} to ${end}`, ...timeline.totals.map(totalWords)].join('. ');
  const bar = (
    <View style={styles.bar}>
      <Stretches parts={barParts(timeline)} height={BAR_HEIGHT} />
    </View>
  );

  return (
    <Card testID="timeline" style={styles.card}>
      {playback ? (
        <Scrubber label={label} session={session} timeline={timeline} playback={playback}>
          {bar}
        </Scrubber>
      ) : (
        <View accessible role="img" aria-label={label} style={styles.still}>
          {bar}
        </View>
      )}
      <View aria-hidden style={styles.key}>
        <View style={styles.ends}>
          <Caption>{start}</Caption>
          <Caption>{end}</Caption>
        </View>
        <View style={styles.legend}>
          {timeline.totals.map((total) => (
            <View key={total.kind} style={styles.entry}>
              <View style={styles.swatch}>
                <Stretches
                  parts={[{ kind: total.kind, start: 0, length: 1 }]}
                  height={SWATCH_SIZE}
                />
              </View>
              <Caption color="text">{totalWords(total)}</Caption>
            </View>
          ))}
        </View>
        {timeline.unplacedPauseMs > 0 && <Caption>When the pauses fell is not known.</Caption>}
      </View>
    </Card>
  );
}

const Caption = (props) => (
  <AppText variant="small" color="quiet" style={styles.caption} {...props} />
);

const styles = StyleSheet.create({
  card: { gap: 0 },
  bar: { overflow: 'hidden', borderRadius: 6, pointerEvents: 'none' },
  still: { marginBottom: SPACE.sm },
  key: { gap: SPACE.sm },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  swatch: { width: SWATCH_SIZE, overflow: 'hidden', borderRadius: 3 },
  caption: { flexShrink: 1 },
});
