import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SPACE } from '../../../constants/theme';
import { useHistoryFilter } from '../../../context/historyFilter';
import { useStreak } from '../../../context/progress';
import { useViewport } from '../../../context/viewport';
import { formatCount } from '../../../utils/format';

export function Streak() {
  const { sessions, calendar } = useHistoryFilter();
  const days = useStreak(sessions, calendar);
  const { cramped } = useViewport();
  return (
    <View accessible style={!cramped && styles.atRight}>
      <AppText variant="overline" color="quiet">
        Streak
      </AppText>
      <View style={styles.figure}>
        <Icon name="flame" size={17} color={days > 0 ? 'accent' : 'quiet'} />
        <AppText variant="figure" tabular testID="streak">
          {formatCount(days, 'day')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  atRight: { alignItems: 'flex-end' },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
