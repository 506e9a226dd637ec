import type { Span } from '@/lib/text/edits';
import { anyShapeOf, straighten } from './quotes';

/** Every place that holds the query, in any letter case and with its quotes straight or curly. */
export function findAll(text: string, query: string): Span[] {
  if (query === '') return [];
  const literal = straighten(query).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const pattern = new RegExp(literal.replace(/["']/g, anyShapeOf), 'gi');
  return Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** The first match at or after an offset, or the last one before it, wrapping round the ends. */
export function matchFrom(matches: readonly Span[], offset: number, direction: 'next' | 'previous'): Span | undefined {
  return direction === 'next'
    ? (matches.find((match) => match.start >= offset) ?? matches[0])
    : (matches.findLast((match) => match.start < offset) ?? matches[matches.length - 1]);
}
