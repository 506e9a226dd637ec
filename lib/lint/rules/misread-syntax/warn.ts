import type { Spot } from '@/lib/script';
import type { Span } from '@/lib/text/edits';
import type { Fix } from '../legacy';

export type Warn = (spot: Spot, span: Span, message: string, ...fixes: Fix[]) => void;
