import type { SyntaxFinding } from '../../analysis/syntax';
import type { Handlers } from '../handler';
import { IGNORED_HANDLERS } from './ignored';
import { REFUSED_HANDLERS } from './refused';
import { skippedImport } from './skipped-import';
import { SPEECH_HANDLERS } from './speech';
import { splitMenu } from './split-menu';

export const SYNTAX_HANDLERS: Handlers<SyntaxFinding> = {
  ...REFUSED_HANDLERS,
  ...IGNORED_HANDLERS,
  ...SPEECH_HANDLERS,
  'skipped-import': skippedImport,
  'split-menu': splitMenu,
};
