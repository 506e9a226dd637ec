import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { choose } from '@/components/ui/questions';
import { ActionBar, layout } from '@/components/ui/Screen';
import { Section, ValueRow } from '@/components/ui/Section';
import { attempt } from '@/components/ui/toasts';
import { Type } from '@/components/ui/Type';
import { fileNameOf } from '@/lib/model/records';
import { countOf } from '@/lib/text/words';
import { shareFile, shareStub } from '@/store/export-actions';
import { useProject } from '@/store/project-store';
import { saveFilesToFolder } from '@/store/save-actions';
import { hasOwnStub } from '@/store/state-actions';
import { useWorkspace } from '@/store/workspace-store';
import { runFolderSave, runLinkFolder, runShare, runShareAll, runShareInFolders } from './export-flow';
import { chooseFile } from './file-list/choose-file';
import { IMPORT_FAILED, runUndoImport, updateFromFolder } from './import-flow';

export function ExportTab(): ReactElement | null {
  const { project, files, globals: declared } = useProject();
  const reports = useWorkspace(({ analysis }) => analysis?.reports);
  // A choice made here lasts until another file is opened.
  const [choice, setChoice] = useState<{ id: string; whileOpened: string | null } | null>(null);
  if (!project) return null;
  const { lastOpenedFileId, folderName, folderLastSaved } = project;
  const wanted = choice?.whileOpened === lastOpenedFileId ? choice.id : lastOpenedFileId;
  const file = files.find(({ id }) => id === wanted) ?? files.at(0);
  const faulty = files.filter(({ id, errorCount }) => (reports?.get(id)?.counts.error ?? errorCount) > 0);
  const globals = declared.filter(hasOwnStub);
  const hasFolders = files.some(({ sourcePath }) => sourcePath?.includes('/'));
  const saveFiles = (fileIds: string[]): void => runFolderSave((prompts) => saveFilesToFolder(fileIds, prompts));

  const chooseCurrent = async (): Promise<void> => {
    const id = await chooseFile('Current file', files);
    if (id) setChoice({ id, whileOpened: lastOpenedFileId });
  };
  const shareChosenStub = async (): Promise<void> => {
    const global =
      globals.length === 1
        ? globals[0]
        : await choose(
            'Stub of',
            globals.map((each) => ({ label: each.autoloadName, value: each })),
          );
    if (global) await shareStub(global);
  };

  return (
    <View style={layout.fill}>
      <ScrollView contentContainerStyle={layout.column}>
        {faulty.length > 0 && (
          <Notice severity="warning">
            {faulty.length === 1
              ? `${fileNameOf(faulty[0])} has errors. The game may refuse or misplay it.`
              : `${countOf(faulty.length, 'file')} have errors. The game may refuse or misplay them.`}
          </Notice>
        )}
        <Section title="Files">
          {file ? (
            <ValueRow label="Current file" value={fileNameOf(file)} onPress={chooseCurrent} />
          ) : (
            <Type kind="quote" tone="muted">
              Nothing to export yet. Add a file on the Files tab.
            </Type>
          )}
          <Button label="Share file" icon="share" disabled={!file} onPress={() => runShare(() => shareFile(file!))} />
          <Button label="Share all as zip" icon="folder-zip" disabled={!file} onPress={runShareAll} />
          {hasFolders && <Button label="Share zip with folders" icon="folder-zip" onPress={runShareInFolders} />}
          <Button
            label="Share stub"
            icon="data-object"
            disabled={globals.length === 0}
            onPress={() => runShare(shareChosenStub)}
          />
        </Section>
        <Section title="Linked folder">
          <View>
            <ValueRow label="Folder" value={folderName ?? 'None linked'} />
            <ValueRow
              label="Last saved"
              value={folderLastSaved ? formatDistanceToNow(folderLastSaved, { addSuffix: true }) : 'Never'}
            />
          </View>
          {project.folderUri && (
            <Button label="Update from folder" icon="sync" onPress={() => attempt(updateFromFolder, IMPORT_FAILED)} />
          )}
          {project.lastImportAt !== null && <Button label="Undo last import" icon="undo" onPress={runUndoImport} />}
          <Button label="Link folder" icon="link" onPress={runLinkFolder} />
        </Section>
      </ScrollView>
      <ActionBar>
        <Button label="Save to folder" style={layout.grow} disabled={!file} onPress={() => saveFiles([file!.id])} />
        <Button
          label="Save all to folder"
          look="primary"
          style={layout.grow}
          disabled={!file}
          onPress={() => saveFiles(files.map(({ id }) => id))}
        />
      </ActionBar>
    </View>
  );
}
