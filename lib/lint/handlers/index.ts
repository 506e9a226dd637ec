import type { Finding } from '../analysis';
import { CODE_HANDLERS } from './code';
import { FLOW_HANDLERS } from './flow';
import type { Handlers } from './handler';
import { LINK_HANDLERS } from './links';
import { MARKUP_HANDLERS } from './markup';
import { NAME_HANDLERS } from './names';
import { REPAIR_HANDLERS } from './repair';
import { SLIP_HANDLERS } from './slips';
import { SPELLING_HANDLERS } from './spelling';
import { SYNTAX_HANDLERS } from './syntax';

export const HANDLERS: Handlers<Finding> = {
  ...SLIP_HANDLERS,
  ...REPAIR_HANDLERS,
  ...SYNTAX_HANDLERS,
  ...LINK_HANDLERS,
  ...CODE_HANDLERS,
  ...NAME_HANDLERS,
  ...MARKUP_HANDLERS,
  ...FLOW_HANDLERS,
  ...SPELLING_HANDLERS,
};
