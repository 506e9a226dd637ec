import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { messageOf } from '@/lib/model/user-error';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { ask } from './questions';
import { NOT_SAVED } from './toasts';

interface FormProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** If this fails or gives false, the form stays open with all that was typed. */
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
  const { isDirty, isSubmitting, isSubmitted } = form.formState;
  const { control, trigger } = form;
  const typed = useWatch({ control });
  // One field's error may be mended in another, such as a default by its type.
  useEffect(() => void (isSubmitted && trigger()), [typed, isSubmitted, trigger]);
  const save = form.handleSubmit((values) =>
    onSubmit(values).then(
      (outcome) => outcome !== false && onClose(),
      (error: unknown) => setFailure(messageOf(error, NOT_SAVED)),
    ),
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
