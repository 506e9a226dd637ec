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
import { Tappable } from './Tappable';
import { Type } from './Type';

export interface ToastAction {
  label: string;
  run: () => Promise<unknown>;
}

interface Message {
  text: string;
  isError?: boolean;
  action?: ToastAction;
}

function show(message: Message, visibilityTime: number): void {
  Toast.show({ type: 'message', props: message, visibilityTime });
  readAloud(message.text);
}

export const announce = (text: string, action?: ToastAction): void => show({ text, action }, action ? 8000 : 2500);

export const complain = (text: string): void => show({ text, isError: true }, 6000);

export const NOT_SAVED = 'That could not be saved, and nothing was changed. Check that the device has free space.';

/** Runs an action from a button, and tells the writer if it fails. */
export function attempt(action: () => Promise<unknown>, failure = NOT_SAVED): void {
  action().catch((error: unknown) => complain(messageOf(error, failure)));
}

function MessageView({ text, isError, action }: Message): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.toast, isError && styles.error, action && styles.underTitle]}>
      <View style={styles.words}>
        <Icon name={isError ? 'error' : 'check'} tone={isError ? 'error' : 'clean'} isSmall />
        <Type kind="quote" style={styles.text}>
          {text}
        </Type>
      </View>
      {action && (
        <Tappable
          label={action.label}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            attempt(action.run);
          }}
        >
          <Type kind="label" tone="accent">
            {action.label}
          </Type>
        </Tappable>
      )}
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
    flexDirection: 'row',
    marginHorizontal: space.medium,
    backgroundColor: palette.raised,
    borderWidth: measures.rule,
    borderColor: palette.clean,
    borderRadius: measures.radius,
    pointerEvents: 'box-none',
  },
  error: { borderColor: palette.error },
  /** A toast's button would take the taps that are meant for those beside the title. */
  underTitle: { marginTop: measures.touch + space.tight },
  words: { ...layout.row, flexShrink: 1, padding: space.medium, pointerEvents: 'none' },
  text: { flexShrink: 1 },
  action: { paddingHorizontal: space.medium, borderLeftWidth: measures.rule, borderColor: palette.rule },
}));
