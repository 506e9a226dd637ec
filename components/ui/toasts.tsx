import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { messageOf } from '@/lib/model/user-error';
import { Icon } from './Icon';
import { readAloud } from './read-aloud';
import { layout } from './Screen';
import { Type } from './Type';

interface Message {
  text: string;
  isError?: boolean;
}

const READING_MS_PER_CHARACTER = 60;

function show(message: Message, shortestMs: number): void {
  const visibilityTime = Math.max(shortestMs, message.text.length * READING_MS_PER_CHARACTER);
  Toast.show({ type: 'message', props: message, visibilityTime });
  readAloud(message.text);
}

export const announce = (text: string): void => show({ text }, 2500);

export const complain = (text: string): void => show({ text, isError: true }, 6000);

export const NOT_SAVED = 'That could not be saved, and nothing was changed. Check that the device has free space.';

/** Runs an action from a button, and tells the writer if it fails. */
export function attempt(action: () => Promise<unknown>, failure = NOT_SAVED): void {
  action().catch((error: unknown) => complain(messageOf(error, failure)));
}

function MessageView({ text, isError }: Message): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.toast, isError && styles.error]}>
      <Icon name={isError ? 'error' : 'check'} tone={isError ? 'error' : 'clean'} isSmall />
      <Type kind="quote" style={styles.text}>
        {text}
      </Type>
    </View>
  );
}

const CONFIG: ToastConfig = { message: ({ props, isVisible }) => isVisible && <MessageView {...props} /> };

/** Toasts stand over the title, clear of the script and the keyboard, and let taps through. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={useStyles().host}>
      <Toast config={CONFIG} swipeable={false} topOffset={top + space.hair} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  toast: {
    ...layout.row,
    padding: space.medium,
    marginHorizontal: space.medium,
    backgroundColor: palette.raised,
    borderWidth: measures.rule,
    borderColor: palette.clean,
    borderRadius: measures.radius,
    pointerEvents: 'none',
  },
  error: { borderColor: palette.error },
  text: { flexShrink: 1, minWidth: 0 },
}));
