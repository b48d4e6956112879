import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import { useHistoryFilter } from '../../../context/historyFilter';
import { formatSpan } from '../../../utils/format';

/** The day picked in the activity grid, and the way back to all of them. */
export function ChosenDay() {
  const { day, setDay, dayLabel, dayMs } = useHistoryFilter();
  if (day === null) return null;
  return (
    <Group>
      <Row testID="chosen-day" label={dayLabel} detail={`${formatSpan(dayMs)} on this day`}>
        <Button small kind="tinted" label="Show all days" onPress={() => setDay(null)} />
      </Row>
    </Group>
  );
}
