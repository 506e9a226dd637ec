import type { CodeFinding } from '../../analysis/code';
import type { Handlers } from '../handler';
import { MEMBER_HANDLERS } from './members';
import { ORDER_HANDLERS } from './order';
import { READING_HANDLERS } from './reading';
import { TYPE_HANDLERS } from './types';

export const CODE_HANDLERS: Handlers<CodeFinding> = {
  ...MEMBER_HANDLERS,
  ...TYPE_HANDLERS,
  ...ORDER_HANDLERS,
  ...READING_HANDLERS,
};
