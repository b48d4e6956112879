import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { useGoal } from '../context/progress';
import { useViewport } from '../context/viewport';
import { formatSpan } from '../utils/format';
import { meetsGoal } from '../utils/totals';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

/** One day's time against the daily goal, if there is one. `aside` goes beside or below it. */
export function DayTotal({ label, ms, aside, testID }) {
  const goalMs = useGoal();
  const { cramped } = useViewport();
  const met = meetsGoal(ms, goalMs);
  return (
    <View style={styles.total}>
      <View style={styles.top}>
        <View accessible style={styles.words}>
          <AppText variant="overline" color="quiet" numberOfLines={1}>
            {label}
          </AppText>
          <View style={styles.figures}>
            <AppText variant="figure" tabular testID={testID}>
              {formatSpan(ms)}
            </AppText>
            {goalMs > 0 && (
              <AppText variant="detail" weight="medium" color={met ? 'goalText' : 'quiet'}>
                {met ? 'Goal met' : `of ${formatSpan(goalMs)}`}
              </AppText>
            )}
          </View>
        </View>
        {!cramped && aside}
      </View>
      {goalMs > 0 && <ProgressBar share={ms / goalMs} color={met ? 'goal' : 'accent'} />}
      {cramped && aside}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: SPACE.sm },
  top: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm },
  words: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
