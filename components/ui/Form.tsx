import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { measures, space, typeScale } from '@/design-tokens';
import { themedStyles, usePalette } from '@/hooks/use-palette';
import { messageOf } from '@/lib/model/user-error';
import type { Complaint } from '@/lib/model/validation';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { ask } from './questions';
import { Segmented } from './Segmented';
import { NOT_SAVED } from './toasts';
import { Type } from './Type';

interface FormProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** If this fails, the form stays open with all that was typed. */
  onSubmit: (values: Values) => Promise<unknown>;
  onClose: () => void;
  children: (submit: () => void) => ReactNode;
}

export function FormDialog<Values extends FieldValues>({
  title,
  submitLabel,
  form,
  onSubmit,
  onClose,
  children,
}: FormProps<Values>): ReactElement {
  const [failure, setFailure] = useState<string | null>(null);
  const { isDirty, isSubmitting } = form.formState;
  const save = form.handleSubmit((values) =>
    onSubmit(values).then(onClose, (error: unknown) => setFailure(messageOf(error, NOT_SAVED))),
  );
  const submit = (): void => void (isSubmitting || save());
  const dismiss = async (): Promise<void> => {
    const answers = [
      { label: 'Keep editing', value: false },
      { label: 'Discard', value: true, look: 'danger' as const },
    ];
    if (!isDirty || (await ask('Discard changes?', 'What you typed has not been saved.', answers))) onClose();
  };
  const actions = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button label={submitLabel} look="primary" disabled={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Dialog title={title} onDismiss={dismiss} actions={actions}>
      {failure && <Notice severity="error">{failure}</Notice>}
      {children(submit)}
    </Dialog>
  );
}

export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().field}>
      <Type kind="label" tone="muted" aria-hidden>
        {label}
      </Type>
      {children}
    </View>
  );
}

export function Input({
  label,
  isWrong = false,
  style,
  ...rest
}: TextInputProps & { label: string; isWrong?: boolean; ref?: Ref<TextInput> }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      placeholderTextColor={palette.script.comment}
      {...rest}
      style={[styles.input, isFocused && styles.focused, isWrong && styles.wrong, style]}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    />
  );
}

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}

/** `check` is given the text without surrounding spaces, which is how it is stored. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  check,
  ...input
}: FieldProps<Values> & TextInputProps & { check?: (text: string, values: Values) => Complaint }): ReactElement {
  const rules = { validate: (text: string, values: Values) => check?.(text.trim(), values) };
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Labelled label={input.label}>
      <Input {...input} ref={ref} value={value} isWrong={fieldState.invalid} onChangeText={onChange} />
      {fieldState.error && (
        <Type kind="quote" tone="error" role="alert">
          {fieldState.error.message}
        </Type>
      )}
    </Labelled>
  );
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FieldProps<Values> & {
  options: readonly { label: string; value: PathValue<Values, Path<Values>> }[];
}): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Labelled label={label}>
      <Segmented label={label} options={options} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.tight },
  input: {
    fontFamily: typeScale.script.fontFamily,
    fontSize: typeScale.script.fontSize,
    color: palette.text,
    minHeight: measures.touch,
    paddingHorizontal: space.small,
    borderWidth: measures.rule,
    borderColor: palette.outline,
    borderRadius: measures.radius,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.error },
}));
