import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LONG_TITLE = 18;

/** A live `fact` above a large title, with a Back button before it and an `action` after it. */
export function ScreenHeader({ fact, title, back, action }) {
  const navigation = useNavigation();
  const { landscape } = useViewport();
  const modest = back || landscape || title.length > LONG_TITLE;
  return (
    <View style={[styles.header, landscape && styles.low]}>
      {back && <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
      <View style={styles.words}>
        {fact && (
          <AppText variant="overline" color="quiet" mostScale={1.4}>
            {fact}
          </AppText>
        )}
        <AppText variant={modest ? 'title' : 'display'} role="heading">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
  low: { paddingTop: SPACE.sm },
  words: { flex: 1, gap: 2, paddingLeft: SPACE.xs },
});
