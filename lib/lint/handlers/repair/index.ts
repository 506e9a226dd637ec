import type { RepairFinding } from '../../analysis/repair';
import type { Handlers } from '../handler';
import { BRACKET_HANDLERS } from './brackets';
import { EXPRESSION_HANDLERS } from './expressions';
import { INDENT_HANDLERS } from './indents';
import { TREE_HANDLERS } from './tree';

export const REPAIR_HANDLERS: Handlers<RepairFinding> = {
  ...TREE_HANDLERS,
  ...INDENT_HANDLERS,
  ...BRACKET_HANDLERS,
  ...EXPRESSION_HANDLERS,
};
