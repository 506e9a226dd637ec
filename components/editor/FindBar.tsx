import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { measures, space } from '@/design-tokens';
import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/fields';
import { Type } from '@/components/ui/Type';
import { useDismiss } from '@/hooks/use-dismiss';
import { themedStyles } from '@/hooks/use-palette';
import { findAll, matchFrom } from '@/lib/editing/find';
import type { Span } from '@/lib/text/edits';
import type { Editor } from '@/store/editor-store';

/** Takes the toolbar's place, so that it costs the script no room. */
export function FindBar({ editor, onClose }: { editor: Editor; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const text = useDeferredValue(useStore(editor.store, (state) => state.document.text));
  const selection = useStore(editor.store, (state) => state.selection);
  const matches = useMemo(() => findAll(text, query), [text, query]);
  const current = matches.findIndex(({ start, end }) => start === selection.start && end === selection.end);
  useDismiss(onClose);

  const show = (match: Span | undefined): void => match && editor.moveTo(match, false);
  const next = (): void => show(matchFrom(matches, selection.end, 'next'));
  const search = (typed: string): void => {
    setQuery(typed);
    show(matchFrom(findAll(text, typed), selection.start, 'next'));
  };
  const count = current < 0 ? `${matches.length} found` : `${current + 1} of ${matches.length}`;
  return (
    <View style={styles.bar}>
      <Input
        label="Find"
        placeholder="Find"
        autoFocus
        returnKeyType="search"
        blurOnSubmit={false}
        value={query}
        style={styles.input}
        onChangeText={search}
        onSubmitEditing={next}
      />
      <Type kind="tiny" tone="muted" aria-live="polite" maxFontSizeMultiplier={measures.barTextScale}>
        {query === '' ? '' : count}
      </Type>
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
  input: { flex: 1, minWidth: 0, borderWidth: 0, paddingLeft: space.medium },
}));
