import type { ReactNode } from 'react';
import { joinAtBreaks } from './join-at-breaks';

/** A shorter word fits a phone's row whole, even at large text. */
const LONG_WORD = /\S{16,}/g;
const JOINT = /[^\W_](?:[/_(](?=[^\W_])|(?=\.[a-z]))/gi;
/** A line of a script can be megabytes long, and in a browser each joint is an element. */
const MAX_SEARCHED = 1000;

/** Lets a long name or path wrap after `/`, `_` or `(` and before a dot, and not wherever its line runs out. */
export function breakable(text: string): ReactNode {
  const joints = [...text.slice(0, MAX_SEARCHED).matchAll(LONG_WORD)].flatMap((word) =>
    [...word[0].matchAll(JOINT)].map((joint) => word.index + joint.index + joint[0].length),
  );
  return joints.length === 0 ? text : joinAtBreaks([0, ...joints].map((from, at) => text.slice(from, joints[at])));
}
