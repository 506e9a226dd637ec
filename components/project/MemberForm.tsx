import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import type { GlobalWithMembers, MemberKind, StateMember } from '@/lib/model/records';
import { checkMemberName, checkParams, checkType, formatParams, parseParams } from '@/lib/model/validation';
import { checkDefault } from '@/lib/stub';
import { saveMember } from '@/store/project-actions';
import { KIND_OPTIONS } from './options';

interface Props {
  global: GlobalWithMembers;
  member?: StateMember;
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

export function MemberForm({ global, member, onClose }: Props): ReactElement {
  const form = useForm<Values>({
    defaultValues: {
      kind: member?.kind ?? 'property',
      name: member?.name ?? '',
      type: member?.type ?? '',
      params: formatParams(member?.params ?? []),
      defaultValue: member?.defaultValue ?? '',
      doc: member?.doc ?? '',
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const others = global.members.filter(({ id }) => id !== member?.id).map(({ name }) => name);
  const save = (values: Values): Promise<void> =>
    saveMember({
      id: member?.id,
      globalId: global.id,
      kind,
      name: values.name.trim(),
      type: kind === 'signal' ? '' : values.type.trim() || (kind === 'method' ? 'void' : 'Variant'),
      params: kind === 'property' ? [] : parseParams(values.params),
      defaultValue: (kind === 'property' && values.defaultValue.trim()) || null,
      doc: values.doc.trim(),
    });
  return (
    <FormDialog
      title={member ? 'Edit member' : `New member of ${global.autoloadName}`}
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
            check={(name) => checkMemberName(name, others, global.autoloadName)}
            autoFocus={!member}
            onSubmitEditing={submit}
          />
          {kind !== 'signal' && (
            <TextField
              control={control}
              name="type"
              label={kind === 'method' ? 'Return type' : 'Type'}
              placeholder={kind === 'method' ? 'void' : 'int, bool, String…'}
              check={checkType}
              onSubmitEditing={submit}
            />
          )}
          {kind === 'property' ? (
            <TextField
              key="default"
              control={control}
              name="defaultValue"
              label="Default value"
              check={(text, { type }) => checkDefault(text, type)}
              onSubmitEditing={submit}
            />
          ) : (
            <TextField
              key="params"
              control={control}
              name="params"
              label="Parameters"
              placeholder="item: String, count: int"
              check={checkParams}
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
