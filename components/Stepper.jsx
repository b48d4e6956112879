import { StyleSheet, View } from 'react-native';
import { CORNER } from '../constants/theme';
import { useWellColor } from '../context/palette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Shows `text` between two buttons named "Decrease <name>" and "Increase <name>". */
export function Stepper({ name, text, value, least, most, step = 1, onChange }) {
  const button = (icon, verb, next) => (
    <IconButton
      bare
      icon={icon}
      label={`${verb} ${name}`}
      accessibilityValue={{ text }}
      disabled={next < least || next > most}
      onPress={() => onChange(next)}
    />
  );
  return (
    <View style={[styles.stepper, { backgroundColor: useWellColor() }]}>
      {button('remove', 'Decrease', value - step)}
      <AppText weight="semibold" tabular centered aria-live="polite" style={styles.text}>
        {text}
      </AppText>
      {button('add', 'Increase', value + step)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: CORNER.control,
  },
  text: { minWidth: 48, flexShrink: 1 },
});
