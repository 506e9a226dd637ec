import type { Line } from '@/lib/script';

const MERGE_MARKER = /^(?:={7}$|(?:<{7}|\|{7}|>{7})(?:$| [^<>|]*$))/;

/** A line that version control leaves where two people changed the same lines. */
export const isMergeMarker = ({ text }: Line): boolean => MERGE_MARKER.test(text);
