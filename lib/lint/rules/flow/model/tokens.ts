import type { Expression, Line } from '@/lib/script';

/** The tokens of a mutation or a condition. */
export const tokensOf = (line: Line): Expression['tokens'] => line.code[0]?.expression.tokens ?? [];

export const makesCall = (line: Line): boolean => tokensOf(line).some(({ type }) => type === 'call');

export const isAssignment = (line: Line): boolean => tokensOf(line).some(({ type }) => type === 'assignment');
