import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { CORNER, SPACE } from '../../../constants/theme';
import { themedStyles } from '../../../context/palette';

const SLOP = 12;
const FAR_ENOUGH = 64;
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

/**
 * A card that can be pressed, or swiped to the left to call `onDelete`. It always slides back,
 * since a question comes next, and so holds no state when the list reuses it for another row.
 */
export function SwipeToDelete({ onDelete, onPress, ...props }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const swiped = useSharedValue(false);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onBegin(() => swiped.set(false))
        .onStart(() => swiped.set(true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, finished) => {
          if (finished && translationX < -FAR_ENOUGH) scheduleOnRN(onDelete);
          offset.set(withTiming(0, undefined, (atRest) => atRest && swiped.set(false)));
        }),
    [offset, swiped, onDelete],
  );
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const revealed = useAnimatedStyle(() => ({ opacity: Math.min(1, -offset.get() / FAR_ENOUGH) }));

  return (
    <View style={styles.slot}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.behind, revealed]}>
        <Icon name="trash" size={22} color="onFill" />
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.card, sliding]}>
          <Tappable
            // A swipe with a mouse ends in a click.
            onPress={() => !swiped.get() && onPress()}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onDelete()
            }
            {...props}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slot: { marginBottom: SPACE.sm },
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    borderRadius: CORNER.card,
    backgroundColor: palette.dangerFill,
  },
  card: { borderRadius: CORNER.card, backgroundColor: palette.card, boxShadow: palette.cardShadow },
}));
