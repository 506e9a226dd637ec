import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField, TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { Type } from '@/components/ui/Type';
import type { StoredProject } from '@/lib/model/records';
import { checkProjectName } from '@/lib/model/validation';
import type { AddonVersion } from '@/lib/script';
import { VERSION_OPTIONS } from './options';

interface Props {
  project?: StoredProject;
  onSave: (name: string, addonVersion: AddonVersion) => Promise<unknown>;
  onClose: () => void;
}

export function ProjectForm({ project, onSave, onClose }: Props): ReactElement {
  const form = useForm({
    defaultValues: { name: project?.name ?? '', addonVersion: project?.addonVersion ?? (4 as AddonVersion) },
  });
  return (
    <FormDialog
      title={project ? 'Edit project' : 'New project'}
      submitLabel={project ? 'Save' : 'Create'}
      form={form}
      onSubmit={({ name, addonVersion }) => onSave(name.trim(), addonVersion)}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="name"
            label="Project name"
            check={checkProjectName}
            autoFocus
            autoCapitalize="words"
            onSubmitEditing={submit}
          />
          <ChoiceField control={form.control} name="addonVersion" label="Dialogue Manager" options={VERSION_OPTIONS} />
          <Type kind="quote" tone="muted">
            The version of the addon in your game. Version 3 also serves older ones.
          </Type>
        </>
      )}
    </FormDialog>
  );
}
