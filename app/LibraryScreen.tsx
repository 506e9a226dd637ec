import { useFocusEffect } from '@react-navigation/native';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { IMPORT_FAILED, importNewProject } from '@/components/project/import-flow';
import { ProjectForm } from '@/components/project/ProjectForm';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { deleteAction, ListRow } from '@/components/ui/ListRow';
import { ActionBar, Header, layout, Screen } from '@/components/ui/Screen';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { attempt } from '@/components/ui/toasts';
import type { ProjectSummary } from '@/lib/model/records';
import { countOf } from '@/lib/text/words';
import { openDialog } from '@/store/dialog-store';
import { createProject, deleteProject, editProject, refreshLibrary, useLibrary } from '@/store/library-store';
import { openProject } from '@/store/project-store';
import type { ScreenProps } from './routes';

const NOT_READ = 'The storage on this device could not be read. Try again.';

function ProjectRow({ project, onOpen }: { project: ProjectSummary; onOpen: () => void }): ReactElement {
  const files = countOf(project.fileCount, 'file');
  const rename = (): Promise<unknown> =>
    openDialog((close) => (
      <ProjectForm project={project} onSave={(...values) => editProject(project.id, ...values)} onClose={close} />
    ));
  const consequence = `Its ${files}, Cast and Game State cannot be brought back. A linked folder is left as it is.`;
  return (
    <ListRow
      title={project.name}
      detail={`${files} · ${formatDistanceToNow(project.updatedAt, { addSuffix: true })}`}
      leading={<Icon name="folder-open" tone="accent" />}
      onPress={onOpen}
      actions={[
        { label: 'Rename', icon: 'edit', run: rename },
        deleteAction(project.name, consequence, () => deleteProject(project.id)),
      ]}
    />
  );
}

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const projects = useLibrary((library) => library.projects);
  useFocusEffect(useCallback(() => attempt(refreshLibrary, NOT_READ), []));

  const open = async (id: string): Promise<void> => {
    await openProject(id);
    navigation.navigate('Project');
  };
  const create = (): Promise<unknown> =>
    openDialog((close) => <ProjectForm onSave={(...values) => createProject(...values).then(open)} onClose={close} />);

  return (
    <Screen>
      <Header title="Library">
        <IconButton label="Settings" icon="settings" onPress={() => navigation.navigate('Settings')} />
      </Header>
      <StorageNotice />
      {projects.length === 0 ? (
        <EmptyState
          icon="folder-open"
          title="No projects yet"
          advice="Create one, or import your game's folder, a zip of it, or .dialogue files."
        >
          <Button label="Create" look="primary" onPress={create} />
        </EmptyState>
      ) : (
        <FlatList
          data={projects}
          renderItem={({ item }) => <ProjectRow project={item} onOpen={() => attempt(() => open(item.id), NOT_READ)} />}
          contentContainerStyle={layout.column}
        />
      )}
      <ActionBar>
        <Button
          label="Import"
          icon="file-download"
          style={layout.grow}
          onPress={() => attempt(() => importNewProject(open), IMPORT_FAILED)}
        />
        <Button
          label="New project"
          icon="add"
          look={projects.length > 0 ? 'primary' : 'plain'}
          style={layout.grow}
          onPress={create}
        />
      </ActionBar>
    </Screen>
  );
}
