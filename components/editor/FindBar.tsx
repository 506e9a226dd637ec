import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { measures, space } from '@/design-tokens';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/fields';
import { Type } from '@/components/ui/Type';
import { useDismiss } from '@/hooks/use-dismiss';
import { themedStyles } from '@/hooks/use-palette';
import { caretAt } from '@/lib/editing/change';
import { findAll, matchFrom } from '@/lib/editing/find';
import type { Span } from '@/lib/text/edits';
import type { Editor } from '@/store/editor-store';
import { useFind } from '@/store/find-store';
import { UndoButton } from './EditorToolbar';

/** Takes the toolbar's place, so that it costs the script no room. */
export function FindBar({ editor, onClose }: { editor: Editor; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const query = useFind((state) => state.query);
  const text = useDeferredValue(useStore(editor.store, (state) => state.document.text));
  const selection = useStore(editor.store, (state) => state.selection);
  const matches = useMemo(() => findAll(text, query), [text, query]);
  const current = matches.findIndex(({ start, end }) => start === selection.start && end === selection.end);
  useDismiss(onClose);

  const show = (match: Span | undefined): void => editor.moveTo(match ?? caretAt(selection.start), false);
  const next = (): void => show(matchFrom(matches, selection.end, 'next'));
  const search = (typed: string): void => {
    useFind.setState({ query: typed });
    show(matchFrom(findAll(text, typed), selection.start, 'next'));
  };
  const count = current < 0 ? `${matches.length} found` : `${current + 1} of ${matches.length}`;
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Input
          label="Find"
          placeholder="Find"
          autoFocus
          selectTextOnFocus
          returnKeyType="search"
          blurOnSubmit={false}
          value={query}
          style={styles.input}
          onChangeText={search}
          onSubmitEditing={next}
        />
        <Type
          kind="tiny"
          tone="muted"
          aria-live="polite"
          maxFontSizeMultiplier={measures.barTextScale}
          style={styles.count}
        >
          {query === '' ? '' : count}
        </Type>
      </View>
      <UndoButton editor={editor} />
      <IconButton
        label="Previous"
        icon="keyboard-arrow-up"
        repeats
        disabled={matches.length === 0}
        onPress={() => show(matchFrom(matches, selection.start, 'previous'))}
      />
      <IconButton label="Next" icon="keyboard-arrow-down" repeats disabled={matches.length === 0} onPress={next} />
      <IconButton label="Close find" icon="close" onPress={onClose} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: measures.rule, borderColor: palette.accent },
  field: { flex: 1, minWidth: 0 },
  input: { borderWidth: 0, paddingLeft: space.medium, paddingRight: 0, paddingTop: 0, paddingBottom: space.medium },
  count: { position: 'absolute', left: space.medium, bottom: space.hair, pointerEvents: 'none' },
}));
