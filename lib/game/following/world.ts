import type { Pausing } from '@/lib/pausing';
import type { Hierarchy } from '../hierarchy';
import type { Paths } from '../reading/paths';
import type { Instances } from './instances';
import type { Routines } from './routines';
import type { Expression } from './syntax';
import type { Uses } from './uses';
import type { Context, Values } from './values';

/** All that was read of a game, as following its values needs it. */
export interface World {
  hierarchy: Hierarchy;
  routines: Routines;
  uses: Uses;
  instances: Instances;
  paths: Paths;
  /** What dialogue itself assigns to each name. */
  setByDialogue: ReadonlyMap<string, Values>;
}

/** Finds what an expression can be, by following it back to where its values are written. */
export interface Follower extends World {
  valuesOf(expression: Expression, context: Context): Pausing<Values>;
  /** Works out an answer once. A question that leads back to itself gets no values from doing so. */
  once(subject: object, question: string, answer: () => Values | Pausing<Values>): Pausing<Values>;
  /** Counts a step of work. False once the game has had its share. */
  mayGoOn(): boolean;
}
