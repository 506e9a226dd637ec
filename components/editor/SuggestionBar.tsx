import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { measures, space } from '@/design-tokens';
import { IconButton } from '@/components/ui/Button';
import { Swatch } from '@/components/ui/Swatch';
import { Type } from '@/components/ui/Type';
import { themedStyles } from '@/hooks/use-palette';
import { completionsAt } from '@/lib/editing/completions';
import { insertSpeaker } from '@/lib/editing/snippets';
import type { Editor } from '@/store/editor-store';
import { useProject } from '@/store/project-store';
import { BarKey } from './BarKey';
import type { Suggestion } from './SuggestionSheet';

interface Props {
  editor: Editor;
  onShowAll: (title: string, suggestions: readonly Suggestion[]) => void;
}

const MAX_DOCKED = 12;

function Row({
  title,
  suggestions,
  onShowAll,
}: {
  title: string;
  suggestions: readonly Suggestion[];
  onShowAll: Props['onShowAll'];
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={title} style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {suggestions.length === 0 && (
          <Type kind="tiny" tone="muted" style={styles.hint}>
            Speakers from this file and the Cast show here.
          </Type>
        )}
        {suggestions.slice(0, MAX_DOCKED).map(({ label, detail, colour, insert }) => (
          <BarKey
            key={`${label} ${detail}`}
            label={label}
            hint={detail}
            tone="text"
            leading={colour && <Swatch colour={colour} isSmall />}
            trailing={
              detail ? (
                <Type kind="tiny" tone="muted" maxFontSizeMultiplier={measures.barTextScale}>
                  {detail}
                </Type>
              ) : null
            }
            onPress={insert}
          />
        ))}
      </ScrollView>
      {suggestions.length > 3 && (
        <IconButton
          label={`All ${title.toLowerCase()}`}
          icon="expand-less"
          onPress={() => onShowAll(title, suggestions)}
        />
      )}
    </View>
  );
}

const SpeakerChips = memo(function SpeakerChips({ editor, onShowAll }: Props): ReactElement {
  const speakers = useStore(
    editor.store,
    useShallow((state) => state.outline.speakers),
  );
  const characters = useProject((state) => state.characters);
  const suggestions = speakers.map((name) => ({
    label: name,
    colour: characters.find((character) => character.name === name)?.colorHex,
    insert: () => editor.act((...at) => insertSpeaker(name, ...at)),
  }));
  return <Row title="Speakers" suggestions={suggestions} onShowAll={onShowAll} />;
});

/** Completions where there are any, and otherwise the speaker chips: a name is never wanted inside an expression. */
export function SuggestionBar({ editor, onShowAll }: Props): ReactElement {
  const [text, selection, outline] = useStore(
    editor.store,
    useShallow((state) => [state.document.text, state.selection, state.outline] as const),
  );
  const globals = useProject((state) => state.globals);
  const completions = useMemo(
    () => completionsAt(text, selection, { outline, globals, version: editor.version }),
    [editor, text, selection, outline, globals],
  );
  if (completions.length === 0) return <SpeakerChips editor={editor} onShowAll={onShowAll} />;
  const suggestions = completions.map(({ label, detail, change }) => ({
    label,
    detail,
    insert: () => editor.act(() => change),
  }));
  return <Row title="Completions" suggestions={suggestions} onShowAll={onShowAll} />;
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    height: measures.touch + measures.rule,
    borderTopWidth: measures.rule,
    borderColor: palette.rule,
  },
  keys: { paddingHorizontal: space.hair },
  hint: { alignSelf: 'center', paddingHorizontal: space.tight },
}));
