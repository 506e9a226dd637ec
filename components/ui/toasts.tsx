import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { measures, space } from '@/design-tokens';
import { themedStyles } from '@/hooks/use-palette';
import { messageOf } from '@/lib/model/user-error';
import { Icon } from './Icon';
import { layout } from './Screen';
import { Type } from './Type';

export const announce = (text: string): void => Toast.show({ type: 'success', text1: text, visibilityTime: 2500 });

export const complain = (text: string): void => Toast.show({ type: 'error', text1: text, visibilityTime: 6000 });

export const NOT_SAVED = 'That could not be saved, and nothing was changed. Check that the device has free space.';

/** Runs an action from a button, and tells the writer if it fails. */
export function attempt(action: () => Promise<unknown>, failure = NOT_SAVED): void {
  action().catch((error: unknown) => complain(messageOf(error, failure)));
}

function Message({ text, isError }: { text: string | undefined; isError: boolean }): ReactElement {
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

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Message text={text1} isError={false} />,
  error: ({ text1, isVisible }) => isVisible && <Message text={text1} isError />,
};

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
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    ...layout.row,
    marginHorizontal: space.medium,
    padding: space.medium,
    backgroundColor: palette.raised,
    borderWidth: measures.rule,
    borderColor: palette.clean,
    borderRadius: measures.radius,
  },
  error: { borderColor: palette.error },
  text: { flexShrink: 1 },
}));
