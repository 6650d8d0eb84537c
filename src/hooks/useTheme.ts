import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '../constants/theme';

export const PaletteContext = createContext(PALETTES.light);
export const DeskContext = createContext(false);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Whether the window is wide enough for the sidebar. */
export function useAtDesk(): boolean {
  return use(DeskContext);
}

/** Makes a file's `useStyles` hook. Each scheme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (palette: Palette) => Styles): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (palette: Palette): Styles => (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
