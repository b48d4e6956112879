import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { SPACE } from '../../../constants/theme';
import { useSessions } from '../../../context/history';
import { tallyWords } from '../../../utils/sessionWords';
import { ProgressOverview } from '../progress/ProgressOverview';
import { SubjectFilter } from '../progress/SubjectFilter';
import { ChosenDay } from './ChosenDay';

/** All that stands above the `listed` sessions. `query` is null until a search begins. */
export function HistoryHeader({ listed, query, onSearch, onAdd }) {
  const navigation = useNavigation();
  const hasHistory = useSessions().length > 0;
  const fact = useMemo(() => tallyWords(listed), [listed]);
  // During a search the overview makes way, so that the results show above the keyboard.
  const searching = query !== null;

  function endSearch() {
    Keyboard.dismiss();
    onSearch(null);
  }

  const actions = (
    <>
      {hasHistory && (
        <IconButton
          icon="pricetags-outline"
          label="Rename or merge"
          onPress={() => navigation.navigate('Subjects')}
        />
      )}
      <IconButton icon="add" label="Add session" onPress={onAdd} />
    </>
  );

  return (
    <View style={styles.header}>
      <ScreenHeader fact={fact} title="History" action={actions} />
      {hasHistory && !searching && <ProgressOverview />}
      {hasHistory && (
        <View style={styles.filters}>
          <View style={styles.search}>
            <TextField
              icon="search"
              label="Search"
              placeholder="Search subjects and notes"
              enterKeyHint="search"
              autoCapitalize="none"
              autoCorrect={false}
              most={MAX_NOTE_LENGTH}
              value={query ?? ''}
              onChangeText={onSearch}
              onFocus={() => onSearch(query ?? '')}
              style={styles.field}
            />
            {searching && <IconButton icon="close" label="Close search" onPress={endSearch} />}
          </View>
          <SubjectFilter />
          <ChosenDay />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  filters: { gap: SPACE.xs },
  search: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  field: { flex: 1 },
});
