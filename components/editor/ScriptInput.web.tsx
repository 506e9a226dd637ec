import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { INVISIBLE_TEXT, space, typeScale } from '@/design-tokens';
import { usePalette } from '@/hooks/use-palette';
import { connectTextarea } from './connect-textarea';
import type { ScriptInputProps } from './script-text';

/** A bare textarea: React would write the whole text back into a controlled one at every key. */
export function ScriptInput({ editor, layout, isPlain }: ScriptInputProps): ReactElement {
  const palette = usePalette();
  const area = useRef<HTMLTextAreaElement>(null);
  useLayoutEffect(() => connectTextarea(area.current!, editor), [editor]);
  const { gutter, fontSize, lineHeight } = layout;
  return (
    <textarea
      ref={area}
      aria-label="Script"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect="off"
      spellCheck={false}
      style={{
        position: 'absolute',
        top: 0,
        left: gutter,
        width: `calc(100% - ${gutter + space.small}px)`,
        height: '100%',
        margin: 0,
        padding: 0,
        border: 'none',
        outline: 'none',
        resize: 'none',
        contain: 'strict',
        overflow: 'hidden',
        background: 'none',
        fontFamily: typeScale.script.fontFamily,
        fontSize,
        lineHeight: `${lineHeight}px`,
        color: isPlain ? palette.text : INVISIBLE_TEXT,
        caretColor: palette.accent,
      }}
    />
  );
}
