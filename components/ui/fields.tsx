import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { measures, space, typeScale } from '@/design-tokens';
import { themedStyles, usePalette } from '@/hooks/use-palette';
import type { Complaint } from '@/lib/model/validation';
import { CheckRow } from './CheckRow';
import { useReadAloud } from './read-aloud';
import { Segmented } from './Segmented';
import { Type } from './Type';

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
    formState,
  } = useController({ control, name, rules });
  // Silent during each try to save, so that an error which stays is read again.
  const spoken = formState.isSubmitting ? undefined : fieldState.error;
  useReadAloud(spoken && `${input.label}: ${spoken.message}`);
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

export function CheckField<Values extends FieldValues>({
  control,
  name,
  ...words
}: FieldProps<Values> & { detail?: string }): ReactElement {
  const { field } = useController({ control, name });
  return <CheckRow {...words} isChecked={field.value} onChange={field.onChange} />;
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
