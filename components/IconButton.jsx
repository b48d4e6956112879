import { StyleSheet } from 'react-native';
import { CORNER, TOUCH } from '../constants/theme';
import { useWellColor } from '../context/palette';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A round button. `bare` leaves out its fill. */
export function IconButton({ icon, label, color = 'accent', bare, style, ...props }) {
  const backgroundColor = useWellColor();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, !bare && { backgroundColor }, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
