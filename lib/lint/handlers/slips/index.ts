import type { SlipFinding } from '../../analysis/slips';
import type { Handlers } from '../handler';

export const SLIP_HANDLERS: Handlers<SlipFinding> = {};
