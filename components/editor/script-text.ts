import type { TextInputProps, TextStyle } from 'react-native';
import { typeScale } from '@/design-tokens';
import type { Editor } from '@/store/editor-store';

/** The input and the coloured rows under it must wrap alike, so both take their text style from here. */
export const SCRIPT_TEXT: TextStyle = {
  ...typeScale.script,
  padding: 0,
  paddingTop: 0,
  includeFontPadding: false,
  textAlignVertical: 'top',
  writingDirection: 'ltr',
};

export const SCRIPT_INPUT: TextInputProps = {
  'aria-label': 'Script',
  multiline: true,
  scrollEnabled: false,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  textBreakStrategy: 'simple',
  underlineColorAndroid: 'transparent',
  disableFullscreenUI: true,
};

export interface ScriptInputProps {
  editor: Editor;
  /** The width of the gutter. */
  inset: number;
  /** The input draws its own text. */
  isPlain: boolean;
}
