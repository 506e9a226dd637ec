import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { CheckField, ChoiceField, TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import type { GlobalWithMembers } from '@/lib/model/records';
import { checkAutoloadName } from '@/lib/game-state/name-rules';
import type { Complaint } from '@/lib/model/validation';
import { useProject } from '@/store/project-store';
import { useSettings } from '@/store/settings-store';
import { gameAutoload, knownGame, writeGlobal } from '@/store/state-actions';
import type { StepHistory } from '@/store/step-history';
import { LANGUAGE_OPTIONS } from '../options';
import { saveRenaming } from '../rename-flow';

interface Props {
  global?: GlobalWithMembers;
  history: StepHistory;
  onClose: () => void;
}

export function GlobalForm({ global, history, onClose }: Props): ReactElement {
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  const form = useForm({
    defaultValues: {
      autoloadName: global?.autoloadName ?? '',
      language: global?.language ?? defaultLanguage,
      shortcut: global?.shortcut ?? false,
    },
  });
  const globals = useProject((state) => state.globals);
  const others = globals.filter(({ id }) => id !== global?.id).map(({ autoloadName }) => autoloadName);
  // A global may be renamed to the autoload that the programmer made of it.
  const check = (name: string): Complaint =>
    !global && gameAutoload(name)
      ? 'The game already has this autoload. Open it in the list to add members.'
      : checkAutoloadName(name, others, global?.members, knownGame());
  return (
    <FormDialog
      title={global ? 'Edit global' : 'New global'}
      submitLabel="Save"
      form={form}
      onSubmit={({ autoloadName, ...rest }) =>
        saveRenaming(
          writeGlobal({ ...rest, id: global?.id, autoloadName: autoloadName.trim() }),
          global && { kind: 'global', from: global.autoloadName, to: autoloadName.trim() },
          history,
        )
      }
      onClose={onClose}
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="autoloadName"
            label="Autoload name"
            placeholder="GameState"
            check={check}
            autoFocus
            onSubmitEditing={submit}
          />
          <ChoiceField control={form.control} name="language" label="Language" options={LANGUAGE_OPTIONS} />
          <CheckField
            control={form.control}
            name="shortcut"
            label="State Autoload Shortcut"
            detail="Tick this if the game lists it under that setting. Its members then need no using line."
          />
        </>
      )}
    </FormDialog>
  );
}
