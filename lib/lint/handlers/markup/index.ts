import type { MarkupFinding } from '../../analysis/markup/index';
import type { Handlers } from '../handler';

export const MARKUP_HANDLERS: Handlers<MarkupFinding> = {};
