import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const LEAST_LABEL_WIDTH = 72;

/**
 * One line of a group. Its `value`, or the control given as children, sits at the right, and
 * moves below the label when the two do not fit. With `onPress` the whole row is a button.
 */
export function Row({
  icon,
  iconColor,
  label,
  detail,
  value,
  danger,
  onPress,
  children,
  ...props
}) {
  const { fontScale, cramped } = useViewport();
  const Container = onPress ? Tappable : View;
  const pressable = onPress && { onPress, 'aria-label': label, accessibilityHint: detail };
  return (
    <Container style={styles.row} {...pressable} {...props}>
      {icon && !cramped && <Icon name={icon} color={danger ? 'danger' : iconColor} />}
      <View style={styles.middle}>
        <View style={[styles.words, { flexBasis: LEAST_LABEL_WIDTH * fontScale }]}>
          <AppText weight="medium" color={danger ? 'dangerText' : 'text'}>
            {label}
          </AppText>
          {detail && (
            <AppText variant="detail" color="quiet">
              {detail}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="quiet" tabular style={styles.value}>
            {value}
          </AppText>
        )}
        {children}
      </View>
      {onPress && !danger && !children && <Icon name="chevron-forward" size={16} color="quiet" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 2 },
  value: { flexShrink: 1 },
});
