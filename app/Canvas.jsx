import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PALETTES } from '../constants/theme';
import { useCameraStage } from '../context/cameraStage';
import { PaletteContext, useSystemPalette } from '../context/palette';
import { useServices } from '../context/services';

/** Where a dim picture stands, minute by minute, so that no pixel stays lit for hours. */
const DRIFT = [
  [0, 0],
  [6, -4],
  [-4, -7],
  [-7, 2],
  [3, 5],
  [7, -8],
  [-6, -2],
];

/** The ground that the app stands on: it sets the palette, and hears every touch for Dim. */
export function Canvas({ children }) {
  const { dimmer } = useServices();
  const { rootRef } = useCameraStage();
  const { dimmed, drift } = useStore(dimmer.state);
  const system = useSystemPalette();
  const palette = dimmed ? PALETTES.dim : system;
  const [translateX, translateY] = DRIFT[dimmed ? drift % DRIFT.length : 0];

  useEffect(() => {
    // What shows behind the app while the phone turns.
    SystemUI.setBackgroundColorAsync(system.canvas);
  }, [system]);

  function hearTouch() {
    dimmer.touch();
    return false;
  }

  return (
    <PaletteContext value={palette}>
      {/* Dark on black puts the status bar out without moving the layout, as hiding it would. */}
      <StatusBar style={palette.dark && !dimmed ? 'light' : 'dark'} />
      <View
        style={[styles.fill, styles.clipped, { backgroundColor: palette.canvas }]}
        onStartShouldSetResponderCapture={hearTouch}
      >
        <View
          ref={rootRef}
          collapsable={false}
          style={[styles.fill, styles.clipped, { transform: [{ translateX }, { translateY }] }]}
        >
          {children}
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, clipped: { overflow: 'hidden' } });
