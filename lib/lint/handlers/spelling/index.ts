import type { SpellingFinding } from '../../analysis/spelling';
import type { Handlers } from '../handler';

export const SPELLING_HANDLERS: Handlers<SpellingFinding> = {};
