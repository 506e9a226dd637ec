import { Appearance } from 'react-native';
import { create } from 'zustand';

/** Whether the system's theme is light. One listener serves the whole app, where `useColorScheme` adds one a use. */
export const useLightSystem = create(() => Appearance.getColorScheme() === 'light');

Appearance.addChangeListener(({ colorScheme }) => useLightSystem.setState(colorScheme === 'light'));
