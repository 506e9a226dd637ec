import type { SyntaxFinding } from '../../analysis/syntax';
import type { Handlers } from '../handler';

export const SYNTAX_HANDLERS: Handlers<SyntaxFinding> = {};
