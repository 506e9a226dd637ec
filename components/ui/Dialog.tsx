import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { measures, space } from '@/design-tokens';
import { useDismiss } from '@/hooks/use-dismiss';
import { themedStyles } from '@/hooks/use-palette';
import { useDialogs } from '@/store/dialog-store';
import { acceptTap } from './double-tap';
import { layout } from './Screen';
import { Type } from './Type';

interface Props {
  title: string;
  onDismiss: () => void;
  /** The buttons, which stay in view while the rest scrolls. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Dialog({ title, onDismiss, actions, children }: Props): ReactElement {
  const styles = useStyles();
  useDismiss(onDismiss);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={(event) => acceptTap(event) && onDismiss()}
      />
      <SafeAreaView style={styles.centre}>
        <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onDismiss} style={styles.panel}>
          <View style={styles.title}>
            <Type kind="title" role="heading" numberOfLines={3}>
              {title}
            </Type>
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.body} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/**
 * `inert` keeps a browser's keyboard focus out, and means nothing on a phone. There, a plain view is flattened away
 * until it is hidden, so without `collapsable` all that it holds would move to a new native parent.
 */
const coveredIf = (isCovered: boolean): object => ({ 'aria-hidden': isCovered, inert: isCovered, collapsable: false });

/** Dialogs are views and not native modals, since iOS cannot open a picker or share sheet while a modal closes. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const open = useDialogs((dialogs) => dialogs.open);
  const isOpen = open.length > 0;
  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
  }, [isOpen]);
  return (
    <>
      <View {...coveredIf(isOpen)} style={layout.fill}>
        {children}
      </View>
      {open.map(({ id, content }, index) => {
        // One under another keeps what was typed, but its title and buttons would show round the edges.
        const isCovered = index < open.length - 1;
        return (
          <View key={id} {...coveredIf(isCovered)} style={[StyleSheet.absoluteFill, { opacity: isCovered ? 0 : 1 }]}>
            {content}
          </View>
        );
      })}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flex: 1, justifyContent: 'center', alignItems: 'center', margin: space.medium, pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: measures.dialog,
    maxHeight: '100%',
    backgroundColor: palette.ground,
    borderWidth: measures.rule,
    borderColor: palette.outline,
    borderRadius: measures.radius,
  },
  title: { padding: space.medium, borderBottomWidth: measures.rule, borderColor: palette.rule },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { padding: space.medium, gap: space.medium },
  actions: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    padding: space.small,
    paddingHorizontal: space.medium,
    borderTopWidth: measures.rule,
    borderColor: palette.rule,
  },
}));
