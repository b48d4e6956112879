import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';

/**
 * A range's `title` between buttons named "Previous <unit>" and "Next <unit>", which stop at the
 * ends of the `history`. `onTurn` gets a day of the range to show next.
 */
export function Pager({ unit, title, range, history, onTurn, small, style }) {
  return (
    <View style={[styles.pager, style]}>
      <IconButton
        bare
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={range.first <= history.first}
        onPress={() => onTurn(range.first - 1)}
      />
      <AppText
        variant={small ? 'small' : 'heading'}
        color={small ? 'quiet' : 'text'}
        mostScale={1.4}
        centered
        aria-live="polite"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        bare
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={range.last >= history.last}
        onPress={() => onTurn(range.last + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
});
