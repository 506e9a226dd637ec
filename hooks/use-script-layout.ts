import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { measures, SCRIPT_ADVANCE, space, typeScale } from '@/design-tokens';
import type { AddonVersion } from '@/lib/script';
import type { Editor } from '@/store/editor-store';
import { useProject } from '@/store/project-store';

/** What the input and all the rows of a script share. Sizes already follow the system's text size. */
export interface ScriptLayout {
  fontScale: number;
  fontSize: number;
  lineHeight: number;
  /** The size of a line number. */
  numberSize: number;
  gutter: number;
  /** The width of one indent level. */
  level: number;
  tabWidth: number;
  version: AddonVersion;
}

const MIN_DIGITS = 2;

export function useScriptLayout(editor: Editor): ScriptLayout {
  const digits = useStore(editor.store, ({ document }) => Math.max(MIN_DIGITS, String(document.lineCount).length));
  const version = useProject(({ project }) => project?.addonVersion ?? 4);
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    // iOS rounds each row up to a pixel but not the input's lines, so the two agree only at whole sizes.
    const scaled = (size: number): number => Math.round(size * fontScale);
    const { tabWidth } = editor.state.document;
    const fontSize = scaled(typeScale.script.fontSize);
    const numberSize = scaled(typeScale.tiny.fontSize);
    return {
      fontScale,
      fontSize,
      lineHeight: scaled(typeScale.script.lineHeight),
      numberSize,
      gutter: space.tight + measures.smallIcon + Math.ceil(digits * numberSize * SCRIPT_ADVANCE) + space.small,
      level: tabWidth * fontSize * SCRIPT_ADVANCE,
      tabWidth,
      version,
    };
  }, [editor, digits, version, fontScale]);
}
