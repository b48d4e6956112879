import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { CORNER, SPACE, TOUCH } from '../../../constants/theme';
import { useHistoryFilter } from '../../../context/historyFilter';
import { themedStyles } from '../../../context/palette';
import { useDayParts } from '../../../context/progress';
import { useSettings } from '../../../context/settings';
import { dateOf, daysIn, isWithin } from '../../../utils/days';
import { dayName, monthName, spellDay } from '../../../utils/dayWords';
import { formatSpan } from '../../../utils/format';
import { monthOf, WEEK_DAYS, weekOf } from '../../../utils/periods';
import { totalsByDay } from '../../../utils/totals';
import { Pager } from './Pager';

// Every month gets the rows of the longest, so the arrows stay under the thumb.
const ROWS = 6;

/** Does what a tap on the activity grid does, with days large enough for any thumb. */
export function DayPicker({ startAt, onPick, onClose }) {
  const styles = useStyles();
  const { sessions, calendar, history, day: chosen } = useHistoryFilter();
  const [{ weekStart }] = useSettings();
  const [month, setMonth] = useState(() => monthOf(startAt));
  const byDay = totalsByDay(useDayParts(sessions, month, calendar));
  const weeks = Array.from({ length: ROWS }, (_, row) =>
    daysIn(weekOf(month.first + row * WEEK_DAYS, weekStart)),
  );

  function pick(day) {
    onPick(day);
    onClose();
  }

  const cell = (day) =>
    isWithin(day, month) ? (
      <Day
        key={day}
        date={dateOf(day).date}
        name={dayName(day, calendar.today)}
        ms={byDay.get(day)}
        chosen={day === chosen}
        disabled={day > history.last}
        onPress={() => pick(day)}
      />
    ) : (
      <View key={day} style={styles.cell} />
    );

  return (
    <Sheet title="Choose a day" onClose={onClose}>
      <View style={styles.month}>
        <Pager
          unit="month"
          title={monthName(month)}
          range={month}
          history={history}
          onTurn={(day) => setMonth(monthOf(day))}
        />
        <View aria-hidden style={styles.week}>
          {weeks[0].map((day) => (
            <AppText
              key={day}
              variant="small"
              color="quiet"
              mostScale={1.6}
              centered
              style={styles.weekday}
            >
              {spellDay(day, 'dd')}
            </AppText>
          ))}
        </View>
        {weeks.map((days) => (
          <View key={days[0]} style={styles.week}>
            {days.map(cell)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

function Day({ date, name, ms, chosen, ...props }) {
  const styles = useStyles();
  const studied = ms > 0;
  const color = studied ? 'accentText' : 'quiet';
  return (
    <Tappable
      aria-label={`${name}, ${studied ? formatSpan(ms) : 'nothing studied'}`}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      style={styles.cell}
      {...props}
    >
      <View style={[styles.square, studied && styles.studied, chosen && styles.chosen]}>
        <AppText
          weight={studied ? 'semibold' : 'regular'}
          color={chosen ? 'onFill' : color}
          mostScale={1.6}
          tabular
        >
          {date}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  // Reaching into the sheet's margins keeps seven days 44 points wide on the narrowest phone.
  month: { alignSelf: 'center', width: '100%', minWidth: WEEK_DAYS * TOUCH },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACE.xs },
  cell: { flex: 1, height: TOUCH + SPACE.xs, padding: 3 },
  square: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.control },
  studied: { backgroundColor: palette.accentTint },
  chosen: { backgroundColor: palette.accentFill },
}));
