import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { Type } from '@/components/ui/Type';
import type { FileSummary } from '@/lib/model/records';
import { checkFileName } from '@/lib/model/validation';
import { createFile, renameFile } from '@/store/project-actions';
import { useProject } from '@/store/project-store';

const withoutSuffix = (typed: string): string => typed.trim().replace(/\.dialogue$/i, '');

export function FileForm({ file, onClose }: { file?: FileSummary; onClose: () => void }): ReactElement {
  const form = useForm({ defaultValues: { name: file?.name ?? '' } });
  const files = useProject((state) => state.files);
  const others = files.filter(({ id }) => id !== file?.id).map(({ name }) => name);
  // An imported name may hold anything, so leaving it as it is passes.
  const check = (typed: string): string | undefined =>
    file && withoutSuffix(typed) === file.name ? undefined : checkFileName(withoutSuffix(typed), others);
  return (
    <FormDialog
      title={file ? 'Rename file' : 'New file'}
      submitLabel={file ? 'Rename' : 'Create'}
      form={form}
      onSubmit={({ name }) => (file ? renameFile(file, withoutSuffix(name)) : createFile(withoutSuffix(name)))}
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
            {file?.sourcePath
              ? `Under a new name it no longer saves to ${file.sourcePath}.`
              : '".dialogue" is added for you.'}
          </Type>
        </>
      )}
    </FormDialog>
  );
}
