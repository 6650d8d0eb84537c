import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '../constants/theme';

export const PaletteContext = createContext(PALETTES.light);
export const DeskContext = createContext(false);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Whether the window is wide enough for the sidebar. */
export function useAtDesk(): boolean {
  return use(DeskContext);
}

/** Makes a file's `useStyles` hook. Each palette's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  function sheetFor(palette: Palette): Styles {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
