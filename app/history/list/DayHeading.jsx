import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACE } from '../../../constants/theme';
import { useDayParts } from '../../../context/progress';
import { dayName } from '../../../utils/dayWords';
import { formatSpan } from '../../../utils/format';
import { sumOf } from '../../../utils/numbers';
import { oneDay } from '../../../utils/periods';
import { totalOf } from '../../../utils/totals';

/**
 * A date and its total, which is the activity grid's. Late sessions move time between neighbouring
 * days, so where the total is not that of the rows below, the heading says what it counts.
 */
export function DayHeading({ groups, index, calendar }) {
  const day = groups.dateAt(index);
  const nearby = useMemo(() => groups.around(index, 1), [groups, index]);
  const total = totalOf(useDayParts(nearby, oneDay(day), calendar));
  const sumOfRows = sumOf(groups.around(index), (session) => session.studiedMs);
  return (
    <View accessible role="heading" aria-level={2} testID="history-day" style={styles.heading}>
      <AppText variant="overline" style={styles.name}>
        {dayName(day, calendar.today)}
      </AppText>
      <AppText variant="detail" weight="medium" color="quiet">
        {formatSpan(total)}
        {total !== sumOfRows && ' on this day'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  name: { flexShrink: 1 },
});
