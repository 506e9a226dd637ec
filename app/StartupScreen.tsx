import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout, Screen } from '@/components/ui/Screen';
import { usePalette } from '@/hooks/use-palette';
import { useStartup } from '@/store/startup-store';

/** On the web, expo-sqlite cannot open again in the page where it failed. */
const restart = (): void => void reloadAppAsync();

export function StartupScreen(): ReactElement {
  const startup = useStartup();
  const palette = usePalette();
  return (
    <Screen>
      {startup.phase === 'opening' && (
        <ActivityIndicator aria-label="Opening" color={palette.accent} style={layout.fill} />
      )}
      {startup.phase === 'waiting' && (
        <EmptyState
          icon="tab"
          title="Open in another tab"
          advice="Only one tab can hold your projects at a time. Close the other tab, and this one carries on."
        />
      )}
      {startup.phase === 'failed' && (
        <EmptyState icon="error" tone="error" title="Cannot open your projects" advice={startup.message}>
          <Button label="Try again" look="primary" onPress={restart} />
        </EmptyState>
      )}
    </Screen>
  );
}
