import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { ProgressBar } from '../../../components/ProgressBar';
import { SPACE } from '../../../constants/theme';
import { useViewport } from '../../../context/viewport';
import { formatCount, formatSpan } from '../../../utils/format';
import { subjectLabel } from '../../../utils/subjects';
import { totalOf, totalsBySubject } from '../../../utils/totals';

const FIRST_ROWS = 8;
const MORE_ROWS = 40;

/** The subjects with most time, and the rest as one row, so that the rows add up to the total. */
export function SubjectTotals({ parts }) {
  const [rows, setRows] = useState(FIRST_ROWS);
  const subjects = totalsBySubject(parts);
  const totalMs = totalOf(subjects);
  const rest = subjects.slice(rows);
  return (
    <Group title="By subject">
      {subjects.slice(0, rows).map(({ subject, ms }, rank) => (
        <SubjectTotal key={rank} name={subjectLabel(subject)} ms={ms} totalMs={totalMs} />
      ))}
      {rest.length > 0 && (
        <SubjectTotal
          name={formatCount(rest.length, 'other subject')}
          ms={totalOf(rest)}
          totalMs={totalMs}
          color="quiet"
        />
      )}
      {rest.length > 0 && (
        <Button small kind="plain" label="Show more" onPress={() => setRows(rows + MORE_ROWS)} />
      )}
    </Group>
  );
}

function SubjectTotal({ name, ms, totalMs, color }) {
  const { cramped } = useViewport();
  const percent = Math.round((100 * ms) / totalMs);
  return (
    <View accessible style={styles.row} testID="subject-total">
      <View style={!cramped && styles.words}>
        <AppText weight="medium" style={!cramped && styles.name}>
          {name}
        </AppText>
        <AppText variant="detail" color="quiet" tabular>
          <AppText weight="semibold">{formatSpan(ms)}</AppText> · {percent || '<1'}%
        </AppText>
      </View>
      <ProgressBar share={ms / totalMs} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  name: { flex: 1, minWidth: 0 },
});
