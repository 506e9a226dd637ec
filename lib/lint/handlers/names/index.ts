import type { NameFinding } from '../../analysis/names';
import type { Handlers } from '../handler';

export const NAME_HANDLERS: Handlers<NameFinding> = {};
