/** Opens the Editor at a line, counted from 1. */
export type OpenLine = (place: { fileId: string; line: number; column?: number }) => void;
