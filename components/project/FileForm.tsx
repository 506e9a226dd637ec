import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { Type } from '@/components/ui/Type';
import type { FileSummary } from '@/lib/model/records';
import { checkNewName, createFile, pathIfRenamed, renameFile } from '@/store/file-actions';
import { useWhatBreaks } from './use-what-breaks';

const withoutSuffix = (typed: string): string => typed.trim().replace(/\.dialogue$/i, '');

interface Props {
  file?: FileSummary;
  onCreated?: (fileId: string) => void;
  onClose: () => void;
}

function noteOn(file: FileSummary | undefined, name: string): string {
  const path = file ? pathIfRenamed(file, name) : null;
  if (!file || path === null) return '".dialogue" is added for you.';
  if (file.sourcePath === null) return `It takes the place of ${path}.`;
  if (file.syncedHash === null) return 'It keeps its folder.';
  return path === file.sourcePath && name !== file.name
    ? `Only its name here changes. It is still saved as ${path}.`
    : `It keeps its folder. The old file, ${file.sourcePath}, stays in the game until you delete it there.`;
}

export function FileForm({ file, onCreated, onClose }: Props): ReactElement {
  const form = useForm({ defaultValues: { name: file?.name ?? '' } });
  const typedName = withoutSuffix(useWatch({ control: form.control, name: 'name' }));
  // An imported name may hold anything, so leaving it as it is passes.
  const check = (typed: string): string | undefined =>
    file && withoutSuffix(typed) === file.name ? undefined : checkNewName(withoutSuffix(typed), file);
  const isLeaving = file && typedName !== file.name && pathIfRenamed(file, typedName) !== file.sourcePath;
  const breakage = useWhatBreaks(file);
  return (
    <FormDialog
      title={file ? 'Rename file' : 'New file'}
      submitLabel={file ? 'Rename' : 'Create'}
      form={form}
      onSubmit={({ name }) =>
        file ? renameFile(file, withoutSuffix(name)) : createFile(withoutSuffix(name)).then(onCreated)
      }
      onClose={onClose}
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="name"
            label="File name"
            check={check}
            autoFocus
            onSubmitEditing={submit}
          />
          <Type kind="quote" tone="muted">
            {noteOn(file, typedName)}
          </Type>
          {isLeaving && breakage !== '' && (
            <Type kind="quote" tone="warning">
              {`${breakage} Until the new name is put in, the game goes on playing the old file.`}
            </Type>
          )}
        </>
      )}
    </FormDialog>
  );
}
