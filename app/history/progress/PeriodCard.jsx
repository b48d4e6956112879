import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SPACE } from '../../../constants/theme';
import { useHistoryFilter } from '../../../context/historyFilter';
import { useGoal } from '../../../context/progress';
import { useViewport } from '../../../context/viewport';
import { isWithin } from '../../../utils/days';
import { shortDayName } from '../../../utils/dayWords';
import { formatSpan } from '../../../utils/format';
import { periodsIn } from '../../../utils/periods';
import { totalOf, totalsByPeriod } from '../../../utils/totals';
import { BarChart } from './BarChart';
import { Pager } from './Pager';
import { RANGES } from './ranges';

const LEAST_TOTAL_WIDTH = 130;

/** A period's total and bars. Tapping a bar shows its time, and a button that calls `onOpen`. */
export function PeriodCard({ unit, period, parts, onTurn, onOpen }) {
  const { calendar, history, captioned } = useHistoryFilter();
  const dailyGoalMs = useGoal();
  const { fontScale } = useViewport();
  const [chosenName, setChosenName] = useState(null);
  const { periodName, daily, barOf, barName, axisLabel } = RANGES[unit];
  const { today } = calendar;
  const goalMs = daily ? dailyGoalMs : 0;

  const title = periodName(period, today);
  const bars = totalsByPeriod(parts, periodsIn(period, barOf)).map((bar) => ({
    ...bar,
    name: barName(bar, today),
    label: axisLabel(bar),
    current: isWithin(today, bar),
  }));
  const chosen = bars.find(({ name, ms }) => name === chosenName && ms > 0);

  function turn(day) {
    setChosenName(null);
    onTurn(day);
  }

  function caption() {
    if (chosen) return daily ? shortDayName(chosen.first, today) : chosen.name;
    return isWithin(today, period) ? `This ${unit}` : 'Total';
  }

  return (
    <Card style={styles.card}>
      <Pager
        unit={unit}
        title={title}
        range={period}
        history={history}
        onTurn={turn}
        style={styles.pager}
      />
      <View style={styles.readout}>
        <View
          accessible
          aria-live="polite"
          style={[styles.words, { flexBasis: LEAST_TOTAL_WIDTH * fontScale }]}
        >
          <AppText variant="overline" color="quiet" numberOfLines={1}>
            {captioned(caption())}
          </AppText>
          <AppText variant="title" tabular testID="period-total">
            {formatSpan(chosen ? chosen.ms : totalOf(bars))}
          </AppText>
        </View>
        {!chosen && goalMs > 0 && (
          <AppText variant="detail" weight="medium" color="goalText">
            Goal {formatSpan(goalMs)}
          </AppText>
        )}
        {chosen && (
          <Button
            small
            kind="tinted"
            label={daily ? 'Show day' : 'Show month'}
            onPress={() => onOpen(chosen.first)}
          />
        )}
      </View>
      <BarChart
        title={title}
        bars={bars}
        goalMs={goalMs}
        chosen={chosen}
        onChoose={(bar) => setChosenName(bar === chosen ? null : bar?.name)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  pager: { marginHorizontal: -SPACE.md },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
