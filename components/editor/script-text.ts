import type { TextInputProps, TextStyle } from 'react-native';
import { typeScale } from '@/design-tokens';
import type { ScriptLayout } from '@/hooks/use-script-layout';
import type { Editor } from '@/store/editor-store';

/** The input and the coloured rows under it must wrap alike, so both take their text style from here. */
export const scriptTextStyle = ({ fontSize, lineHeight }: ScriptLayout): TextStyle => ({
  fontFamily: typeScale.script.fontFamily,
  fontSize,
  lineHeight,
  padding: 0,
  paddingTop: 0,
  includeFontPadding: false,
  // Left to itself, Android puts an Arabic or Hebrew line on the right in an input and on the left in a row.
  textAlign: 'left',
  textAlignVertical: 'top',
  writingDirection: 'ltr',
});

/** The layout has scaled the text already. */
export const SCRIPT_TEXT = { allowFontScaling: false, textBreakStrategy: 'simple' } as const;

export const SCRIPT_INPUT: TextInputProps = {
  ...SCRIPT_TEXT,
  'aria-label': 'Script',
  multiline: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  underlineColorAndroid: 'transparent',
  disableFullscreenUI: true,
};

export interface ScriptInputProps {
  editor: Editor;
  layout: ScriptLayout;
  /** The input draws its own text. */
  isPlain: boolean;
}
