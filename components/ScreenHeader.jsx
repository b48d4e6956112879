import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A subject can be the title, and a long one must leave room for the screen below it. */
function titleStyle(title, modest) {
  if (title.length > 30) return { variant: 'heading', weight: 'bold', mostScale: 1.3 };
  return { variant: modest || title.length > 18 ? 'title' : 'display' };
}

/** A live `fact` above a large title, with a Back button before it and an `action` after it. */
export function ScreenHeader({ fact, title, back, action }) {
  const navigation = useNavigation();
  const { landscape } = useViewport();
  return (
    <View style={[styles.header, landscape && styles.low]}>
      {back && <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
      <View style={styles.words}>
        {fact && (
          <AppText variant="overline" color="quiet" mostScale={1.4}>
            {fact}
          </AppText>
        )}
        <AppText {...titleStyle(title, back || landscape)} role="heading">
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
