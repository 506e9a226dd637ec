import type { SyntaxFinding } from '../../analysis/syntax';
import type { Handlers } from '../handler';
import { IGNORED_HANDLERS } from './ignored';
import { REFUSED_HANDLERS } from './refused';
import { splitMenu } from './split-menu';

export const SYNTAX_HANDLERS: Handlers<SyntaxFinding> = {
  ...REFUSED_HANDLERS,
  ...IGNORED_HANDLERS,
  'split-menu': splitMenu,
};
