import type { ReactNode } from 'react';

const ZERO_WIDTH_SPACE = '\u200b';

/** Joins pieces of a text so that a line may end between them. */
export const joinAtBreaks = (pieces: readonly string[]): ReactNode => pieces.join(ZERO_WIDTH_SPACE);
