import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { ask } from '@/components/ui/questions';
import { typesOf, unknownTypes, withTypeRenamed, type UnknownType } from '@/lib/game-state/unknown-types';
import { isVoid } from '@/lib/godot/types';
import { groupTitle, SCENE_GROUP, type MemberKind, type StateMember } from '@/lib/model/records';
import { scriptMembersOf } from '@/lib/game-state/script-members';
import {
  checkDefault,
  checkParams,
  checkReturnType,
  checkType,
  formatParams,
  parseParams,
} from '@/lib/game-state/signature';
import { checkMember } from '@/lib/game-state/name-rules';
import type { Complaint } from '@/lib/model/validation';
import { useProject } from '@/store/project-store';
import { writeMember } from '@/store/state-actions';
import type { StepHistory } from '@/store/step-history';
import { useWorkspace } from '@/store/workspace-store';
import { KIND_OPTIONS } from '../options';
import { saveRenaming } from '../rename-flow';

interface Props {
  autoloadName: string;
  member?: StateMember;
  history: StepHistory;
  onClose: () => void;
}

interface Values {
  kind: MemberKind;
  name: string;
  type: string;
  params: string;
  defaultValue: string;
  doc: string;
}

/** Gives the name to write, or undefined to go back to the form. */
function askAboutType({ name, nearest }: UnknownType, hasGame: boolean): Promise<string | undefined> {
  const message = [
    hasGame ? `Neither Godot nor the game has a type "${name}".` : `Godot has no type "${name}".`,
    nearest ? `Did you mean ${nearest}?` : 'It may be a class of yours.',
    'If you keep it, its uses go unchecked and the stub says Variant.',
  ];
  return ask('Unknown type', message.join(' '), [
    { label: 'Back', value: undefined },
    { label: 'Keep it', value: name },
    ...(nearest ? [{ label: `Use ${nearest}`, value: nearest, look: 'primary' as const }] : []),
  ]);
}

export function MemberForm({ autoloadName, member, history, onClose }: Props): ReactElement {
  const form = useForm<Values>({
    defaultValues: {
      kind: member?.kind ?? 'property',
      name: member?.name ?? '',
      // An empty return type means void, so a method that becomes a property does not take it along.
      type: member && !isVoid(member.type) ? member.type : '',
      params: formatParams(member?.params ?? []),
      defaultValue: member?.defaultValue ?? '',
      doc: member?.doc ?? '',
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const global = useProject(({ globals }) => globals.find((each) => each.autoloadName === autoloadName));
  const others = global?.members.filter(({ id }) => id !== member?.id) ?? [];
  const names = useWorkspace(({ analysis }) => analysis?.names);
  // A member may be renamed to what the programmer has called it.
  const checkName = (name: string): Complaint =>
    !member && scriptMembersOf(autoloadName, names).some((each) => each.name === name)
      ? "The game's script already has this member."
      : checkMember({ kind, name }, others, autoloadName);
  const store = (values: Values): Promise<boolean> =>
    saveRenaming(
      writeMember(autoloadName, {
        id: member?.id,
        kind,
        name: values.name.trim(),
        type: kind === 'signal' ? '' : values.type.trim() || (kind === 'method' ? 'void' : 'Variant'),
        params: kind === 'property' ? [] : parseParams(values.params),
        defaultValue: (kind === 'property' && values.defaultValue.trim()) || null,
        doc: values.doc.trim(),
      }),
      member && { kind: 'member', global: autoloadName, from: member.name, to: values.name.trim() },
      history,
    );
  /** Asks about each type that is new here and that nothing knows. */
  const save = async (values: Values): Promise<boolean> => {
    const params = kind === 'property' ? [] : parseParams(values.params);
    const written = typesOf({ type: kind === 'signal' ? '' : values.type, params });
    const kept = member ? typesOf(member) : [];
    let { type } = values;
    for (const unknown of unknownTypes(
      written.filter((each) => !kept.includes(each)),
      names,
    )) {
      const chosen = await askAboutType(unknown, names?.game !== undefined);
      if (chosen === undefined) return false;
      type = withTypeRenamed(type, unknown.name, chosen);
      for (const param of params) param.type = withTypeRenamed(param.type, unknown.name, chosen);
      form.setValue('type', type);
      if (params.length > 0) form.setValue('params', formatParams(params));
    }
    // A default may not suit the type that was chosen.
    return (await form.trigger()) && store(form.getValues());
  };
  return (
    <FormDialog
      title={member ? 'Edit member' : `New member of ${groupTitle(autoloadName)}`}
      submitLabel="Save"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <ChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
          <TextField
            control={control}
            name="name"
            label="Name"
            check={checkName}
            autoFocus={!member}
            onSubmitEditing={submit}
          />
          {kind !== 'signal' && (
            <TextField
              control={control}
              name="type"
              label={kind === 'method' ? 'Return type' : 'Type'}
              placeholder={kind === 'method' ? 'void' : 'int, bool, String…'}
              check={kind === 'method' ? checkReturnType : checkType}
              onSubmitEditing={submit}
            />
          )}
          {kind === 'property' && autoloadName !== SCENE_GROUP && (
            <TextField
              control={control}
              name="defaultValue"
              label="Default value"
              check={(text, { type }) => checkDefault(text, type)}
              onSubmitEditing={submit}
            />
          )}
          {kind !== 'property' && (
            <TextField
              control={control}
              name="params"
              label="Parameters"
              placeholder={kind === 'method' ? 'item: String, count: int = 1' : 'amount: int'}
              check={(text) => checkParams(text, kind)}
              onSubmitEditing={submit}
            />
          )}
          <TextField
            control={control}
            name="doc"
            label="Doc line"
            autoCapitalize="sentences"
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormDialog>
  );
}
