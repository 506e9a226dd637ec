import type { LinkFinding } from '../../analysis/links';
import type { Handlers } from '../handler';
import { CUE_HANDLERS } from './cues';
import { IMPORT_HANDLERS } from './imports';
import { repeatedId } from './repeated-id';
import { unknownCue } from './unknown-cue';

export const LINK_HANDLERS: Handlers<LinkFinding> = {
  ...CUE_HANDLERS,
  ...IMPORT_HANDLERS,
  'unknown-cue': unknownCue,
  'repeated-id': repeatedId,
};
