import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SPACE } from '../../../constants/theme';

const POINTS = {
  'phone-portrait-outline': 'Stand your phone up and leave Deskreel open.',
  'film-outline':
    'The camera takes a still every few seconds, to make a time-lapse of your session.',
  'lock-closed-outline': 'Nothing leaves your phone unless you share it.',
};

/** How Deskreel works, shown until there is a first session. */
export function FirstUse() {
  return (
    <Card style={styles.card}>
      {Object.entries(POINTS).map(([icon, words]) => (
        <View key={icon} style={styles.point}>
          <Icon name={icon} size={17} />
          <AppText variant="detail" style={styles.words}>
            {words}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  point: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
