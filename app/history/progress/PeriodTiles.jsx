import { StyleSheet, View } from 'react-native';
import { StatTile, StatTiles } from '../../../components/StatTile';
import { SPACE } from '../../../constants/theme';
import { useHistoryFilter } from '../../../context/historyFilter';
import { useGoal } from '../../../context/progress';
import { formatCount, formatSpan, formatNumber } from '../../../utils/format';
import { periodFigures } from '../../../utils/totals';

export function PeriodTiles({ period, parts }) {
  const { history, calendar } = useHistoryFilter();
  const goalMs = useGoal();
  const figures = periodFigures(parts, { period, history, today: calendar.today, goalMs });
  const { averageMs, bestDayMs, sessionCount, studiedDays, goalDays } = figures;
  return (
    <View style={styles.rows} testID="period-figures">
      <StatTiles>
        <StatTile icon="pulse-outline" label="Daily average" value={formatSpan(averageMs)} />
        <StatTile icon="trophy-outline" label="Best day" value={formatSpan(bestDayMs)} />
      </StatTiles>
      <StatTiles>
        <StatTile
          icon="timer-outline"
          label={sessionCount === 1 ? 'Session' : 'Sessions'}
          value={formatNumber(sessionCount)}
        />
        <StatTile icon="calendar-outline" label="Studied" value={formatCount(studiedDays, 'day')} />
        {goalMs > 0 && (
          <StatTile icon="flag-outline" label="Goal met" value={formatCount(goalDays, 'day')} />
        )}
      </StatTiles>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.sm } });
