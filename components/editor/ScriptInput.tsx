import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputSelectionChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { INVISIBLE_TEXT, space } from '@/design-tokens';
import { usePalette } from '@/hooks/use-palette';
import { SCRIPT_INPUT, SCRIPT_TEXT, type ScriptInputProps } from './script-text';

export function ScriptInput({ editor, inset, isPlain }: ScriptInputProps): ReactElement {
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const frame = useRef(0);
  const shown = useStore(editor.store, (state) => state.document.shown);
  const placement = useStore(editor.store, (state) => state.placement);

  useEffect(() => {
    const { document, selection } = editor.state;
    cancelAnimationFrame(frame.current);
    if (placement.focus) input.current?.focus();
    input.current?.setSelection(document.toShown(selection.start), document.toShown(selection.end));
  }, [editor, placement]);

  // iOS reports the new selection before the new text, so it is taken a frame later, against the text that it is in.
  const onSelectionChange = ({ nativeEvent: { selection } }: TextInputSelectionChangeEvent): void => {
    cancelAnimationFrame(frame.current);
    frame.current = requestAnimationFrame(() => editor.select(selection));
  };

  return (
    <TextInput
      {...SCRIPT_INPUT}
      ref={input}
      value={shown}
      // Android paints the highlight in this very colour, which would hide the rows under it.
      selectionColor={Platform.OS === 'android' ? palette.selection : palette.accent}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      style={[
        SCRIPT_TEXT,
        isPlain ? styles.plain : StyleSheet.absoluteFill,
        { marginLeft: inset, marginRight: space.small, color: isPlain ? palette.text : INVISIBLE_TEXT },
      ]}
      onChangeText={(text) => editor.type(text)}
      onSelectionChange={onSelectionChange}
    />
  );
}

const styles = StyleSheet.create({ plain: { flexGrow: 1 } });
