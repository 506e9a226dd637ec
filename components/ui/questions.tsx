import { View } from 'react-native';
import { space } from '@/design-tokens';
import { openDialog } from '@/store/dialog-store';
import { Button, type ButtonLook } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { Paged } from './Paged';
import { layout } from './Screen';
import { Type } from './Type';

export interface Choice<Value> {
  label: string;
  detail?: string;
  value: Value;
  look?: ButtonLook;
  icon?: IconName;
}

const FIRST_CHOICES = 200;

/** A message with its answers along the bottom. */
export const ask = <Value,>(
  title: string,
  message: string,
  answers: readonly Choice<Value>[],
): Promise<Value | undefined> =>
  openDialog<Value>((close) => (
    <Dialog
      title={title}
      onDismiss={() => close()}
      actions={answers.map(({ value, ...button }) => (
        <Button key={button.label} {...button} style={answers.length > 2 && layout.grow} onPress={() => close(value)} />
      ))}
    >
      <Type kind="quote">{message}</Type>
    </Dialog>
  ));

/** A list to pick one from. */
export const choose = <Value,>(title: string, choices: readonly Choice<Value>[]): Promise<Value | undefined> =>
  openDialog<Value>((close) => (
    <Dialog title={title} onDismiss={() => close()} actions={<Button label="Cancel" onPress={() => close()} />}>
      <View style={{ gap: space.small }}>
        <Paged
          items={choices}
          first={FIRST_CHOICES}
          render={({ value, ...button }, index) => (
            <Button key={index} {...button} isScript onPress={() => close(value)} />
          )}
        />
      </View>
    </Dialog>
  ));

export async function confirmDelete(name: string, consequence: string): Promise<boolean> {
  const answer = await ask(`Delete ${name}?`, consequence, [
    { label: 'Cancel', value: false },
    { label: 'Delete', value: true, look: 'danger' },
  ]);
  return answer === true;
}
