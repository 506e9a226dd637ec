import { memo, useDeferredValue, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Selection } from '@/lib/editing/change';
import { completionsAt, MAX_DOCKED, type Completion, type Completions } from '@/lib/editing/completions';
import type { Outline } from '@/lib/editing/outline';
import { insertSpeaker } from '@/lib/editing/snippets';
import type { Editor } from '@/store/editor-store';
import { useProject } from '@/store/project-store';
import { SuggestionRow } from './SuggestionRow';
import type { Suggestion, SuggestionList } from './SuggestionSheet';

interface Props {
  editor: Editor;
  onShowAll: (list: SuggestionList) => void;
}

function completionsOf({ state: { document, selection, outline }, version }: Editor, limit: number): Completions {
  return completionsAt(document.text, selection, { outline, version }, limit);
}

/** A tap can come after another key, so the completion is looked up again where the cursor now is. */
function suggestionOf(editor: Editor, { label, detail }: Completion, rank = 0): Suggestion {
  const insert = (): void => {
    const { items } = completionsOf(editor, rank + MAX_DOCKED);
    const current = items.find((item) => item.label === label && item.detail === detail);
    if (current) editor.act(() => current.change);
  };
  return { label, detail, insert };
}

/** `longer` is a completion that goes on from a whole name, such as `END!` after `END`. */
const SpeakerChips = memo(function SpeakerChips({
  editor,
  longer,
  onShowAll,
}: Props & { longer?: Completion }): ReactElement {
  const speakers = useStore(
    editor.store,
    useShallow((state) => state.outline.speakers),
  );
  const characters = useProject((state) => state.characters);
  const chipOf = (name: string): Suggestion => ({
    label: name,
    colour: characters.find((character) => character.name === name)?.colorHex,
    insert: () => editor.act((...at) => insertSpeaker(name, ...at)),
  });
  return (
    <SuggestionRow
      title="Speakers"
      suggestions={[...(longer ? [suggestionOf(editor, longer)] : []), ...speakers.slice(0, MAX_DOCKED).map(chipOf)]}
      onShowAll={() => onShowAll({ title: 'Speakers', first: (count) => speakers.slice(0, count).map(chipOf) })}
    />
  );
});

type Place = readonly [text: string, selection: Selection, outline: Outline];

const Suggestions = memo(function Suggestions({
  editor,
  place: [text, selection, outline],
  onShowAll,
}: Props & { place: Place }): ReactElement {
  const { items, isWhole } = completionsAt(text, selection, { outline, version: editor.version }, MAX_DOCKED);
  if (items.length === 0 || isWhole) return <SpeakerChips editor={editor} longer={items[0]} onShowAll={onShowAll} />;
  const suggest = (all: readonly Completion[]): Suggestion[] =>
    all.map((item, rank) => suggestionOf(editor, item, rank));
  return (
    <SuggestionRow
      title="Completions"
      suggestions={suggest(items)}
      onShowAll={() =>
        onShowAll({ title: 'Completions', first: (count) => suggest(completionsOf(editor, count).items) })
      }
    />
  );
});

/** Completions while a name is being typed, and otherwise the speaker chips. They wait until the typed line is drawn. */
export function SuggestionBar(props: Props): ReactElement {
  const place = useStore(
    props.editor.store,
    useShallow((state): Place => [state.document.text, state.selection, state.outline]),
  );
  return <Suggestions {...props} place={useDeferredValue(place)} />;
}
