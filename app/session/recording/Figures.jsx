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

/** How the clip is growing, beside the preview given as children. */
export function Figures({ children }) {
  const { fontScale, landscape } = useViewport();
  return (
    <View style={styles.row}>
      {children}
      <View style={[styles.figures, landscape && styles.across, { flexBasis: 140 * fontScale }]}>
        {FIGURES.map(({ label, ...figure }) => (
          <Card key={label} accessible style={styles.figure}>
            <AppText variant="overline" color="quiet">
              {label}
            </AppText>
            <Value {...figure} />
          </Card>
        ))}
      </View>
    </View>
  );
}

/** Renders only when its own text changes. */
function Value({ read, testID }) {
  return (
    <AppText variant="figure" tabular testID={testID}>
      {useRecorder(read)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.md },
  figures: { flexGrow: 1, flexShrink: 1, gap: SPACE.sm },
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACE.md,
  },
});
