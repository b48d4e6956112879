import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { useFontSize } from '../../../components/AppText';
import { FONT, SPACE } from '../../../constants/theme';
import { useGutters } from '../../../components/ScreenFrame';
import { usePalette } from '../../../context/palette';
import { useViewport } from '../../../context/viewport';

// A finger that has moved further was swiping.
const TAP_SLOP = 12;

/** The room inside a card. It is reckoned, not measured, so that a chart is in the first paint. */
export const useChartWidth = () =>
  useViewport().width - 2 * (useGutters().paddingHorizontal + SPACE.lg);

/** Labels grow only a little with the phone's text size, since the chart cannot grow with them. */
export const useLabelStyle = () => ({
  fontFamily: FONT.medium,
  fontSize: useFontSize('small', 1.2),
});

/** A drawing that a screen reader hears as `words`. `onTap` gets the point that was touched. */
export function Chart({ width, height, words, onTap, testID, children }) {
  const touched = useRef(null);
  const press = ({ nativeEvent: { pageX, pageY } }) => void (touched.current = { pageX, pageY });
  function release({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    const moved = Math.hypot(pageX - touched.current.pageX, pageY - touched.current.pageY);
    if (moved <= TAP_SLOP) onTap(locationX, locationY);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={words}
      testID={testID}
      style={{ width, height }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={press}
      onResponderRelease={release}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

/** `y` is the middle of the letters, and `anchor` says which part of them is at `x`. */
export function ChartLabel({ x, y, anchor = 'start', color = 'quiet', children }) {
  const { fontFamily, fontSize } = useLabelStyle();
  return (
    <Text
      x={x}
      y={y + fontSize * 0.36}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={usePalette()[color]}
    >
      {children}
    </Text>
  );
}

// A touch is located within the view that it lands on, which must be the chart and not a shape.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
