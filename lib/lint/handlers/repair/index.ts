import type { RepairFinding } from '../../analysis/repair';
import type { Handlers } from '../handler';

export const REPAIR_HANDLERS: Handlers<RepairFinding> = {};
