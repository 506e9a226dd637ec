import { flowAnalysis } from '../analysis/flow';
import { linkAnalysis } from '../analysis/links';
import { FLOW_HANDLERS } from '../handlers/flow';
import { LINK_HANDLERS } from '../handlers/links';

export const ANALYSES = [linkAnalysis, flowAnalysis];
export const HANDLERS = { links: LINK_HANDLERS, flow: FLOW_HANDLERS };
