import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DayTotal } from '../../../components/DayTotal';
import { IconButton } from '../../../components/IconButton';
import { SPACE } from '../../../constants/theme';
import { useHistoryFilter } from '../../../context/historyFilter';
import { useDayParts } from '../../../context/progress';
import { useSettings } from '../../../context/settings';
import { useViewport } from '../../../context/viewport';
import { gridPage } from '../../../utils/chartScales';
import { monthsName, shortDayName } from '../../../utils/dayWords';
import { clamp } from '../../../utils/numbers';
import { ActivityGrid, weeksThatFit } from './ActivityGrid';
import { useChartWidth } from './Chart';
import { DayPicker } from './DayPicker';
import { Pager } from './Pager';
import { Streak } from './Streak';

/** The card at the top of History. It is memoised because each letter of a search renders that. */
export const ProgressOverview = memo(function ProgressOverview() {
  const navigation = useNavigation();
  const { sessions, calendar, history, day, setDay, dayMs, captioned } = useHistoryFilter();
  const [{ weekStart }] = useSettings();
  const { cramped } = useViewport();
  const width = useChartWidth();
  const [picking, setPicking] = useState(false);
  const { today } = calendar;
  const shown = day ?? today;

  // The grid holds the day shown, unless the student has turned its pages since that day changed.
  const [turn, setTurn] = useState(null);
  if (turn && turn.from !== shown) setTurn(null);
  const page = gridPage(turn?.to ?? shown, { today, weekStart, weeks: weeksThatFit(width) });
  const pageEnd = clamp(history.last, page.first, page.last);
  const parts = useDayParts(sessions, page, calendar);

  return (
    <Card style={styles.card} testID="progress-overview">
      <DayTotal
        label={captioned(shown === today ? 'Today' : shortDayName(shown, today))}
        ms={dayMs}
        aside={<Streak />}
        testID="day-total"
      />
      <View>
        <ActivityGrid
          width={width}
          page={page}
          parts={parts}
          today={today}
          chosen={day}
          onChoose={(tapped) => setDay(tapped === day ? null : tapped)}
        />
        <View style={styles.controls}>
          <Pager
            small
            unit="months"
            title={monthsName({ first: page.first, last: pageEnd }, today)}
            range={page}
            history={history}
            onTurn={(to) => setTurn({ from: shown, to })}
            style={cramped ? styles.pagerAlone : styles.pager}
          />
          <View style={styles.links}>
            <IconButton
              bare
              icon="calendar-outline"
              label="Choose a day"
              onPress={() => setPicking(true)}
            />
            <Button
              small
              kind="plain"
              label="Progress"
              onPress={() => navigation.navigate('Progress')}
            />
          </View>
        </View>
      </View>
      {picking && (
        <DayPicker
          startAt={turn ? pageEnd : shown}
          onPick={setDay}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.md },
  // Its width does not follow its title, so the arrows stay under the thumb.
  pager: { flex: 1, maxWidth: 280 },
  pagerAlone: { width: '100%' },
  links: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
