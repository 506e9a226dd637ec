import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { space } from '@/design-tokens';
import { CastTab } from '@/components/project/CastTab';
import { ExportTab } from '@/components/project/ExportTab';
import { FilesTab } from '@/components/project/FilesTab';
import { GameStateTab } from '@/components/project/GameStateTab';
import { VERSION_OPTIONS } from '@/components/project/options';
import { ProjectTabBar } from '@/components/project/ProjectTabBar';
import { choose } from '@/components/ui/questions';
import { Header, Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { Tappable } from '@/components/ui/Tappable';
import { attempt } from '@/components/ui/toasts';
import { Type } from '@/components/ui/Type';
import { setAddonVersion } from '@/store/project-actions';
import { useProject } from '@/store/project-store';
import type { ScreenProps } from './routes';

const Tabs = createBottomTabNavigator();

async function changeVersion(): Promise<void> {
  const version = await choose('Dialogue Manager in your game', VERSION_OPTIONS);
  if (version) await setAddonVersion(version);
}

export function ProjectScreen({ navigation }: ScreenProps<'Project'>): ReactElement {
  const name = useProject(({ project }) => project?.name ?? '');
  const version = useProject(({ project }) => project?.addonVersion);
  return (
    <Screen>
      <Header title={name} back={{ label: 'Back', onPress: navigation.goBack }}>
        <Tappable
          label={`Addon version ${version}`}
          style={{ paddingHorizontal: space.medium }}
          onPress={() => attempt(changeVersion)}
        >
          <Type kind="label" tone="accent">{`Addon ${version}`}</Type>
        </Tappable>
      </Header>
      <StorageNotice />
      <Tabs.Navigator
        backBehavior="none"
        tabBar={(props) => <ProjectTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Files" component={FilesTab} />
        <Tabs.Screen name="Cast" component={CastTab} />
        <Tabs.Screen name="Game State" component={GameStateTab} />
        <Tabs.Screen name="Export" component={ExportTab} />
      </Tabs.Navigator>
    </Screen>
  );
}
