import { StyleSheet, View } from 'react-native';
import { MAX_SUBJECT_LENGTH } from '../constants/limits';
import { SPACE } from '../constants/theme';
import { useSessions } from '../context/history';
import { recentSubjects, subjectKey } from '../utils/subjects';
import { foldText } from '../utils/text';
import { Chip, ChipRow } from './Chip';
import { TextField } from './TextField';

/** A subject, typed or picked from the recent ones. */
export function SubjectField({ value, onChangeText, ...props }) {
  const recent = recentSubjects(useSessions());
  const typed = foldText(value);
  return (
    <View style={styles.field}>
      <TextField
        label="Subject"
        placeholder="Add a subject"
        most={MAX_SUBJECT_LENGTH}
        value={value}
        onChangeText={onChangeText}
        {...props}
      />
      {recent.length > 0 && (
        <ChipRow>
          {recent.map((subject) => {
            const selected = subjectKey(subject) === typed;
            return (
              <Chip
                key={subject}
                label={subject}
                selected={selected}
                onPress={() => onChangeText(selected ? '' : subject)}
              />
            );
          })}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
