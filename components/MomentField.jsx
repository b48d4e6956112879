import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../constants/theme';
import { useWellColor } from '../context/palette';
import { useServices } from '../context/services';
import { useViewport } from '../context/viewport';
import { formatDay } from '../utils/format';
import { joinMoment, splitMoment } from '../utils/moment';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { Segmented } from './Segmented';
import { TextField } from './TextField';

const HALVES = ['AM', 'PM'].map((half) => ({ value: half, label: half }));

/** A day and a time of day, starting at `initial`. `onChange` gets null while it is not a time. */
export function MomentField({ label, initial, onChange }) {
  const { clock, locale } = useServices();
  const { fontScale } = useViewport();
  const [parts, setParts] = useState(() => splitMoment(initial, locale.uses24HourClock()));

  function change(changes) {
    const next = { ...parts, ...changes };
    setParts(next);
    onChange(joinMoment(next));
  }

  const dayButton = (icon, name, days) => (
    <IconButton
      bare
      icon={icon}
      label={`${label}: ${name}`}
      onPress={() => change({ day: dayjs(parts.day).add(days, 'day').valueOf() })}
    />
  );
  const digits = (part) => (
    <TextField
      label={part}
      aria-label={`${label}: ${part}`}
      inputMode="numeric"
      selectTextOnFocus
      most={2}
      value={parts[part]}
      onChangeText={(text) => change({ [part]: text })}
      style={{ flexGrow: 1, flexBasis: 64 * fontScale }}
    />
  );

  return (
    <View style={styles.field}>
      <AppText variant="overline" color="quiet" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.day, { backgroundColor: useWellColor() }]}>
        {dayButton('chevron-back', 'previous day', -1)}
        <AppText weight="semibold" centered aria-live="polite" style={styles.dayName}>
          {formatDay(parts.day, clock.now())}
        </AppText>
        {dayButton('chevron-forward', 'next day', 1)}
      </View>
      <View style={styles.time}>
        {digits('hour')}
        {digits('minute')}
        {parts.half && (
          <Segmented
            label={`${label}: AM or PM`}
            options={HALVES}
            value={parts.half}
            onChange={(half) => change({ half })}
            style={styles.halves}
          />
        )}
      </View>
      {joinMoment(parts) === null && (
        <ErrorText
          message={`Enter an hour from ${parts.half ? '1 to 12' : '0 to 23'} and a minute from 0 to 59.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  label: { paddingHorizontal: SPACE.xs },
  day: { flexDirection: 'row', alignItems: 'center', minHeight: 48, borderRadius: CORNER.control },
  dayName: { flex: 1 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACE.sm },
  halves: { padding: 2 },
});
