import { keyOf, type PlayPosition, type Returns } from '@/lib/project/flow';
import type { Stretch } from './state';

export const MAX_STEPS = 500;

export const NEW_STRETCH: Stretch = { steps: 0, passed: new Set() };

/** Tells a loop from a long scene: with nothing chosen in between, play that is back where it was will go round again. */
export class LoopGuard implements Stretch {
  steps: number;
  readonly passed: Set<string>;
  isRepeating = false;

  constructor({ steps, passed }: Stretch) {
    this.steps = steps;
    this.passed = new Set(passed);
  }

  get hasRunOut(): boolean {
    return this.isRepeating && this.steps >= MAX_STEPS;
  }

  pass(at: PlayPosition, returns: Returns): void {
    // A cue that calls itself piles up the same returns, so each counts once.
    const moment = [keyOf(at), ...new Set(returns.map(keyOf))].join(' ');
    this.isRepeating ||= this.passed.has(moment);
    this.passed.add(moment);
    this.steps++;
  }
}
