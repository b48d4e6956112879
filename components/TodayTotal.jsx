import { useCalendar } from '../context/calendar';
import { useSessions } from '../context/history';
import { useDayParts } from '../context/progress';
import { oneDay } from '../utils/periods';
import { totalOf } from '../utils/totals';
import { Card } from './Card';
import { DayTotal } from './DayTotal';

/** Today's time in all subjects, on a card of its own. */
export function TodayTotal({ style }) {
  const calendar = useCalendar();
  const parts = useDayParts(useSessions(), oneDay(calendar.today), calendar);
  return (
    <Card style={style}>
      <DayTotal label="Today" ms={totalOf(parts)} testID="today-total" />
    </Card>
  );
}
