import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { OnCardContext, usePalette } from '../context/palette';

/**
 * What dialogs and sheets share: a scrim over the app, closed by a tap on it or by Back. For a second
 * step, change what one holds: iOS leaves a dead layer behind when two close together.
 */
export function Overlay({ label, onClose, style, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, style]} onAccessibilityEscape={onClose}>
          <OnCardContext value={false}>{children}</OnCardContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
