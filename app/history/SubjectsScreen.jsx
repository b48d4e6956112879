import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACE } from '../../constants/theme';
import { useSessions } from '../../context/history';
import { subjectGroups } from '../../utils/grouping';
import { tallyWords } from '../../utils/sessionWords';
import { subjectLabel } from '../../utils/subjects';
import { ListScreen } from './ListScreen';
import { RenameSheet } from './RenameSheet';

export function SubjectsScreen() {
  const sessions = useSessions();
  const groups = useMemo(() => subjectGroups(sessions), [sessions]);
  const [renaming, setRenaming] = useState(null);

  return (
    <ListScreen
      data={groups}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScreenHeader back title="Subjects" />
          <AppText color="quiet" style={styles.hint}>
            A new name applies to every session of a subject. To merge two, give one the other’s
            name.
          </AppText>
        </View>
      }
      renderItem={({ item }) => (
        <Card style={styles.card}>
          <Row
            testID="subject-row"
            label={subjectLabel(item.subject)}
            aria-label={`Rename ${subjectLabel(item.subject)}`}
            detail={tallyWords(item.sessions)}
            onPress={() => setRenaming(item)}
          >
            <Icon name="pencil" size={17} />
          </Row>
        </Card>
      )}
    >
      {renaming && (
        <RenameSheet group={renaming} groups={groups} onClose={() => setRenaming(null)} />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, marginBottom: SPACE.lg },
  hint: { paddingHorizontal: SPACE.xs },
  card: { padding: 0, marginBottom: SPACE.sm },
});
