import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { palettes } from '@/design-tokens';
import { TapShield } from '@/components/ui/double-tap';
import { useLeavingApp } from '@/hooks/use-leaving-app';
import { usePalette } from '@/hooks/use-palette';
import { saveBeforeLeaving } from '@/store/autosave-store';
import { startUp, useStartup } from '@/store/startup-store';
import { Navigator } from './Navigator';
import { StartupScreen } from './StartupScreen';

const FONTS = { IBMPlexMono_400Regular, JetBrainsMono_400Regular, JetBrainsMono_700Bold, ...MaterialIcons.font };

export function App(): ReactElement {
  const palette = usePalette();
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = useStartup((startup) => startup.phase === 'ready');
  useEffect(() => void startUp(), []);
  useLeavingApp(saveBeforeLeaving);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.ground }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style={palette === palettes.dark ? 'light' : 'dark'} />
          {(hasFonts || fontError) && (isReady ? <Navigator /> : <StartupScreen />)}
          <TapShield />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
