import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { sessionMarks } from '../../utils/sessionWords';
import { Badge } from '../Badge';

export function SessionMarks({ session }) {
  const marks = sessionMarks(session);
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: 2 },
});
