import type { ReactNode } from 'react';

/** A browser lets any text be copied, and a zero-width space would go with it. */
export const joinAtBreaks = (pieces: readonly string[]): ReactNode =>
  pieces.flatMap((piece, index) => (index === 0 ? [piece] : [<wbr key={index} />, piece]));
