// Follows the system's light or dark setting, and makes style sheets from the palette in force.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT } from './palettes';

const PaletteContext = createContext(LIGHT);

export function PaletteProvider({ children }) {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  // The window shows between screens as they cross-fade, and app.json can give it only one colour.
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = () => use(PaletteContext);

/** Returns a hook for the sheet that `define(palette)` describes, made once for each palette. */
export function paletteStyles(define) {
  const sheets = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(define(palette)));
    return sheets.get(palette);
  };
}
