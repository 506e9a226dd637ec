import type { MarkupFinding } from '../../analysis/markup/index';
import type { Handlers } from '../handler';
import { CLOSER_HANDLERS } from './closers';
import { INLINE_CODE_HANDLERS } from './inline-code';
import { SHOWN_SYNTAX_HANDLERS } from './shown-syntax';
import { TAG_HANDLERS } from './tags';

export const MARKUP_HANDLERS: Handlers<MarkupFinding> = {
  ...TAG_HANDLERS,
  ...CLOSER_HANDLERS,
  ...INLINE_CODE_HANDLERS,
  ...SHOWN_SYNTAX_HANDLERS,
};
