import { StyleSheet, Text, View } from 'react-native';
import { clockLabels } from '../../modules/timelapse';

/** The labels that the encoder draws into a `width` × `height` frame, at the preview's `scale`. */
export function ClockPreview({ caption, width, height, scale }) {
  return clockLabels(caption, width, height).map((label, index) => (
    <View
      key={index}
      style={[
        styles.plate,
        {
          left: label.x * scale,
          top: label.y * scale,
          height: label.height * scale,
          maxWidth: label.maxWidth * scale,
          paddingHorizontal: label.padding * scale,
          borderRadius: label.radius * scale,
          backgroundColor: `rgba(0, 0, 0, ${label.plateOpacity})`,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, label.bold && styles.bold, { fontSize: label.fontSize * scale }]}
      >
        {label.text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', justifyContent: 'center' },
  text: { color: 'white', fontVariant: ['tabular-nums'] },
  bold: { fontWeight: 'bold' },
});
