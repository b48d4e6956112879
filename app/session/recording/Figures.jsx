import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SPACE } from '../../../constants/theme';
import { useRecorder } from '../../../context/recording';
import { useViewport } from '../../../context/viewport';
import { clipSeconds } from '../../../utils/estimate';
import { formatBytes, formatClipLength, formatNumber } from '../../../utils/format';

const FIGURES = [
  { label: 'Frames', testID: 'frame-count', read: (s) => formatNumber(s.frameCount) },
  {
    label: 'Video',
    testID: 'video-length',
    read: (s) => formatClipLength(clipSeconds(s.frameCount)),
  },
  { label: 'Size', testID: 'video-size', read: (s) => formatBytes(s.videoBytes) },
];

/** How the clip is growing: beside the preview given as children, or under it when sideways. */
export function Figures({ children }) {
  const { fontScale, landscape } = useViewport();
  const Line = landscape ? View : Card;
  const mostScale = landscape ? 1.2 : undefined;
  return (
    <View style={landscape ? styles.stack : styles.row}>
      {children}
      <View style={!landscape && [styles.cards, { flexBasis: 140 * fontScale }]}>
        {FIGURES.map(({ label, ...figure }) => (
          <Line key={label} accessible style={[styles.line, !landscape && styles.card]}>
            <AppText variant="overline" color="quiet" mostScale={mostScale}>
              {label}
            </AppText>
            <Value {...figure} variant={landscape ? 'heading' : 'figure'} mostScale={mostScale} />
          </Line>
        ))}
      </View>
    </View>
  );
}

/** Renders only when its own text changes. */
function Value({ read, ...props }) {
  return (
    <AppText tabular {...props}>
      {useRecorder(read)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.md },
  cards: { flexGrow: 1, flexShrink: 1, gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  card: { flexGrow: 1, paddingVertical: SPACE.sm },
});
