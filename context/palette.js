import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

export const useSystemPalette = () => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** True inside a card or dialog. */
export const OnCardContext = createContext(false);

/** The fill that sets a field or chip off from whatever it lies on. */
export function useWellColor() {
  const palette = usePalette();
  return useContext(OnCardContext) ? palette.raised : palette.card;
}

/** Turns `palette => styles` into a hook. Each palette's sheet is built once. */
export function themedStyles(describe) {
  const sheets = new Map();
  const sheetFor = (palette) => {
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
