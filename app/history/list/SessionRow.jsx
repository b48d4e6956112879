import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SessionMarks } from '../../../components/review/SessionMarks';
import { SPACE } from '../../../constants/theme';
import { useViewport } from '../../../context/viewport';
import { formatBytes, formatSpan } from '../../../utils/format';
import { sessionMarks, startWords } from '../../../utils/sessionWords';
import { subjectLabel } from '../../../utils/subjects';
import { SwipeToDelete } from './SwipeToDelete';
import { Thumbnail } from './Thumbnail';

export const SessionRow = memo(function SessionRow({ session, uses24HourClock, onOpen, onDelete }) {
  const { cramped } = useViewport();
  const subject = subjectLabel(session.subject);
  const duration = formatSpan(session.studiedMs);
  const start = startWords(session, uses24HourClock);
  const size = session.videoPath ? formatBytes(session.videoBytes) : 'Time only';
  const marks = sessionMarks(session).map(({ label }) => label);
  const line = !cramped && styles.line;

  return (
    <SwipeToDelete
      testID="history-row"
      aria-label={[subject, duration, start, size, ...marks].join(', ')}
      onPress={() => onOpen(session)}
      onDelete={() => onDelete(session)}
      style={styles.row}
    >
      <Thumbnail session={session} />
      <View style={styles.words}>
        <View style={line}>
          <AppText
            weight="semibold"
            color={session.subject ? 'text' : 'quiet'}
            numberOfLines={2}
            style={styles.yielding}
          >
            {subject}
          </AppText>
          <AppText weight="bold">{duration}</AppText>
        </View>
        <View style={line}>
          <AppText variant="detail" color="quiet" style={styles.yielding}>
            {start}
          </AppText>
          <AppText variant="detail" color="quiet">
            {size}
          </AppText>
        </View>
        <SessionMarks session={session} />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm },
  yielding: { flex: 1, minWidth: 0 },
});
