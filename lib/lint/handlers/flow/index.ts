import type { FlowFinding } from '../../analysis/flow';
import type { Handlers } from '../handler';

export const FLOW_HANDLERS: Handlers<FlowFinding> = {};
