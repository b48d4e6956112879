import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Stepper } from '../../components/Stepper';
import { MINUTE } from '../../constants/limits';
import { useServices } from '../../context/services';
import { useSettings } from '../../context/settings';
import { timeOn } from '../../utils/days';
import { formatSpan, formatTimeOfDay } from '../../utils/format';

/** Quarter hours up to the first hour, then half hours up to twelve. */
const GOALS_MIN = [0, 15, 30, 45, ...Array.from({ length: 23 }, (_, index) => 60 + index * 30)];
const LATEST_DAY_END_HOUR = 6;

const WEEK_STARTS = [
  { value: 6, label: 'Sat' },
  { value: 0, label: 'Sun' },
  { value: 1, label: 'Mon' },
];

// "1.5 h" keeps the stepper one width, so its buttons stay under the thumb.
function goalWords(minutes) {
  if (minutes === 0) return 'Off';
  return minutes > 60 && minutes % 30 === 0 ? `${minutes / 60} h` : formatSpan(minutes * MINUTE);
}

export function GoalGroup() {
  const { locale } = useServices();
  const [{ dailyGoalMin, weekStart, dayEndHour }, saveSettings] = useSettings();
  const dayEnd = formatTimeOfDay(timeOn(0, dayEndHour), locale.uses24HourClock());
  const note =
    dayEndHour === 0
      ? 'If you work past midnight, end the day later to keep the night in one day’s total.'
      : `Time studied between midnight and ${dayEnd} counts towards the day before.`;

  return (
    <Group title="Goal and days" note={note}>
      <Row icon="flag-outline" label="Daily goal">
        <Stepper
          name="daily goal"
          text={goalWords(dailyGoalMin)}
          value={GOALS_MIN.filter((goal) => goal < dailyGoalMin).length}
          least={0}
          most={GOALS_MIN.length - 1}
          onChange={(index) => saveSettings({ dailyGoalMin: GOALS_MIN[index] })}
        />
      </Row>
      <Row icon="calendar-outline" label="Week starts">
        <Segmented
          label="Week starts"
          options={WEEK_STARTS}
          value={weekStart}
          onChange={(value) => saveSettings({ weekStart: value })}
        />
      </Row>
      <Row icon="bed-outline" label="Day ends at">
        <Stepper
          name="end of day"
          text={dayEnd}
          value={dayEndHour}
          least={0}
          // A restored backup can hold a later hour, from which there must be a way back.
          most={Math.max(LATEST_DAY_END_HOUR, dayEndHour)}
          onChange={(value) => saveSettings({ dayEndHour: value })}
        />
      </Row>
    </Group>
  );
}
