import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { palettes, type Palette } from '@/design-tokens';
import { useSettings } from '@/store/settings-store';

/** One listener for the whole app: on the web, each `useColorScheme` adds its own at every render. */
const useSystemScheme = create(() => ({ isLight: Appearance.getColorScheme() === 'light' }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ isLight: colorScheme === 'light' }));

export function usePalette(): Palette {
  const theme = useSettings((settings) => settings.theme);
  const isLight = useSystemScheme((system) => system.isLight);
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
