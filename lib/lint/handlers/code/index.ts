import type { CodeFinding } from '../../analysis/code';
import type { Handlers } from '../handler';

export const CODE_HANDLERS: Handlers<CodeFinding> = {};
