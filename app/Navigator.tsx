import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { palettes } from '@/design-tokens';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { askAboutUnusedDrafts } from '@/components/project/unused-drafts';
import { DialogHost } from '@/components/ui/Dialog';
import { attempt, ToastHost } from '@/components/ui/toasts';
import { usePalette } from '@/hooks/use-palette';
import { EditorScreen } from './EditorScreen';
import { FoundScreen } from './FoundScreen';
import { LibraryScreen } from './LibraryScreen';
import { PlayScreen } from './PlayScreen';
import { ProblemsScreen } from './ProblemsScreen';
import { ProjectScreen } from './ProjectScreen';
import type { Routes } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { StubScreen } from './StubScreen';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement {
  const palette = usePalette();
  const base = palette === palettes.dark ? DarkTheme : DefaultTheme;
  useEffect(() => attempt(askAboutUnusedDrafts), []);
  return (
    <>
      <CrashBoundary>
        <DialogHost>
          <NavigationContainer
            theme={{ ...base, colors: { ...base.colors, background: palette.ground } }}
            documentTitle={{ enabled: false }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Library" component={LibraryScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="Project" component={ProjectScreen} />
              <Stack.Screen name="Problems" component={ProblemsScreen} />
              {/* A swipe from anywhere would fight the paged snippet bar and text selection. */}
              <Stack.Screen name="Editor" component={EditorScreen} options={{ fullScreenGestureEnabled: false }} />
              <Stack.Screen name="Play" component={PlayScreen} />
              <Stack.Screen name="Found" component={FoundScreen} />
              <Stack.Screen name="Stub" component={StubScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </DialogHost>
      </CrashBoundary>
      <ToastHost />
    </>
  );
}
