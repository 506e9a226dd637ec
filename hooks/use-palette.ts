import { StyleSheet } from 'react-native';
import { palettes, type Palette } from '@/design-tokens';
import { useSettings } from '@/store/settings-store';
import { useLightSystem } from './use-light-system';

export function usePalette(): Palette {
  const theme = useSettings((settings) => settings.theme);
  const isLight = useLightSystem();
  return palettes[theme === 'system' ? (isLight ? 'light' : 'dark') : theme];
}

/** Makes a hook that gives a style sheet for the current palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(build(palette)));
    return sheets.get(palette)!;
  };
}
