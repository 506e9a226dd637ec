import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { codegenNativeCommands, Platform, StyleSheet, TextInput, type TextStyle } from 'react-native';
import { INVISIBLE_TEXT, space } from '@/design-tokens';
import { usePalette } from '@/hooks/use-palette';
import { keepTabsInClipboard } from './phone-clipboard';
import { PhoneInputLink, type Write } from './phone-input-link';
import { SCRIPT_INPUT, scriptTextStyle, type ScriptInputProps } from './script-text';

interface InputCommands {
  setTextAndSelection(input: TextInput, eventCount: number, text: string | null, start: number, end: number): void;
}

/** TextInput's own command. Its `setSelection` cannot set the text in the same step. */
const commands = codegenNativeCommands<InputCommands>({ supportedCommands: ['setTextAndSelection'] });

/**
 * Android drops the line height from text that a command sets, and restores it only when the text's props change.
 * An undo can repeat the last text, so each revision also differs in a colour that is never drawn.
 */
const revisionStyle = (revision: number): TextStyle => ({ textDecorationColor: `rgba(0, 0, ${revision % 256}, 0)` });

/** The text is not controlled, or Android would replace all of it at every key. It is sent only when we change it. */
function LinkedInput({ editor, layout, isPlain, colour }: ScriptInputProps & { colour: string }): ReactElement {
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [link] = useState(() => new PhoneInputLink(editor));
  const [write, setWrite] = useState(link.written);
  const sent = useRef(write);
  const isAndroid = Platform.OS === 'android';
  // Android runs commands before it mounts views, so one that is sent too soon meets an input with no text.
  const [isMounted, setMounted] = useState(!isAndroid);

  const command = useCallback((next: Write) => {
    if (next === sent.current) return;
    const { eventCount, content, selection, focus } = next;
    const text = content === sent.current.content ? null : content.text;
    sent.current = next;
    if (focus) input.current!.focus();
    commands.setTextAndSelection(input.current!, eventCount, text, selection.start, selection.end);
  }, []);

  // Android needs the props last, for their line height. iOS needs the command last, or it drops a selected range.
  useLayoutEffect(() => {
    if (!isMounted) return undefined;
    return link.connect((next) => {
      if (isAndroid) command(next);
      setWrite(next);
    });
  }, [link, command, isAndroid, isMounted]);
  useLayoutEffect(() => {
    if (!isAndroid) command(write);
  }, [command, isAndroid, write]);
  useLayoutEffect(() => keepTabsInClipboard(editor), [editor]);

  return (
    <TextInput
      {...SCRIPT_INPUT}
      ref={input}
      defaultValue={write.content.text}
      // The rows set the height. Should the input's own text wrap into more lines, the last can still be reached.
      scrollEnabled={isPlain}
      // Android paints the highlight in this very colour, which would hide the rows under it.
      selectionColor={isAndroid ? palette.selection : palette.accent}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      style={[
        scriptTextStyle(layout),
        revisionStyle(write.content.revision),
        // With no size of its own, its whole text would be measured at each key.
        StyleSheet.absoluteFill,
        { marginLeft: layout.gutter, marginRight: space.small, color: colour },
      ]}
      onContentSizeChange={() => setMounted(true)}
      onChange={({ nativeEvent }) => link.takeText(nativeEvent.text, nativeEvent.eventCount)}
      onSelectionChange={({ nativeEvent }) => link.takeSelection(nativeEvent.selection)}
    />
  );
}

/** A new colour or text size would put the input back to the text that it was last given, so it starts afresh. */
export function ScriptInput(props: ScriptInputProps): ReactElement {
  const palette = usePalette();
  const colour = props.isPlain ? palette.text : INVISIBLE_TEXT;
  return <LinkedInput key={`${colour} ${props.layout.fontScale}`} {...props} colour={colour} />;
}
