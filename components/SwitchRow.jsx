import { View } from 'react-native';
import { CORNER } from '../constants/theme';
import { themedStyles } from '../context/palette';
import { Row } from './Row';

/** The whole row is the switch, which gives a thumb and a screen reader one large target. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 50, padding: 2, borderRadius: CORNER.pill, backgroundColor: palette.line },
  on: { alignItems: 'flex-end', backgroundColor: palette.accent },
  knob: {
    width: 26,
    height: 26,
    borderRadius: CORNER.pill,
    backgroundColor: palette.onFill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
}));
