import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { Type } from '@/components/ui/Type';
import type { FileSummary } from '@/lib/model/records';
import { checkNewName, createFile, renameFile } from '@/store/file-actions';

const withoutSuffix = (typed: string): string => typed.trim().replace(/\.dialogue$/i, '');

interface Props {
  file?: FileSummary;
  onCreated?: (fileId: string) => void;
  onClose: () => void;
}

function noteOn({ sourcePath, syncedHash }: Partial<FileSummary> = {}): string {
  if (!sourcePath) return '".dialogue" is added for you.';
  return syncedHash
    ? `It keeps its folder. The old file, ${sourcePath}, stays in the game until you delete it there.`
    : 'It keeps its folder.';
}

export function FileForm({ file, onCreated, onClose }: Props): ReactElement {
  const form = useForm({ defaultValues: { name: file?.name ?? '' } });
  // An imported name may hold anything, so leaving it as it is passes.
  const check = (typed: string): string | undefined =>
    file && withoutSuffix(typed) === file.name ? undefined : checkNewName(withoutSuffix(typed), file);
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
            {noteOn(file)}
          </Type>
        </>
      )}
    </FormDialog>
  );
}
