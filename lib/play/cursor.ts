import {
  computedJumpTrap,
  cueNamed,
  firstCueOf,
  isComputed,
  isSamePlace,
  lineNumberOf,
  orderAt,
  placeOf,
  returnPointOf,
  withReturnTo,
  type PlayPosition,
  type Returns,
  type PlayLine,
} from '@/lib/project/flow';
import { lookAhead } from '@/lib/project/flow-look-ahead';
import { continuesGroup, type Next } from '@/lib/project/flow-order';
import { LoopGuard } from './loop-guard';
import type { Asked, PlayState, Prompt, Stage } from './state';
import type { Trail } from './trail';

/** Where play is, and how the game gets from line to line. Each move gives a prompt, or null once it is made. */
export class Cursor {
  at: PlayPosition;
  isPicked: boolean;
  isUnderSpeech: boolean;
  returns: Returns;
  readonly asked: Map<string, Asked>;
  readonly guard: LoopGuard;

  constructor(
    private readonly stage: Stage,
    private readonly trail: Trail,
    state: Omit<PlayState, 'prompt'>,
  ) {
    ({ at: this.at, isPicked: this.isPicked, isUnderSpeech: this.isUnderSpeech, returns: this.returns } = state);
    this.asked = new Map(state.asked);
    this.guard = new LoopGuard(state.stretch);
  }

  pick(option: PlayLine): void {
    this.at = option;
    this.isPicked = true;
  }

  /** A menu or `%` group enters the path as the line that is picked from it. */
  moveTo(place: PlayPosition): Prompt | null {
    const problems = this.stage.blocked.get(place.script.id);
    if (problems) return { type: 'blocked', script: place.script, problems };
    if (this.isPicked && this.at.node?.line.kind === 'response') this.isUnderSpeech = false;
    this.at = place;
    this.isPicked = false;
    this.asked.clear();
    this.guard.pass(place, this.returns);
    if (place.node?.line.isRandom && continuesGroup(place.node)) this.trail.note(place, 'rolled-again');
    if (!place.node || !orderAt(place).groupOf(place.node)) this.trail.visit(place, this.stage.joins.has(place));
    return null;
  }

  moveOn(from: PlayLine, next: Next): Prompt | null {
    return this.moveTo(placeOf(from, next));
  }

  /** Leaves a speech or a mutation, from which the game looks ahead. */
  leaveShown(stop: PlayLine): Prompt | null {
    const { returns, hasMenu, trap } = lookAhead(this.stage.project, stop, this.returns);
    this.returns = returns;
    this.isUnderSpeech = hasMenu === true && stop.node.line.kind === 'speech';
    if (trap) this.trail.note(stop, trap.oversight);
    const isMenuNext = trap && trap.oversight !== 'wrong-file' && trap.oversight !== 'menu-dropped';
    return isMenuNext ? this.moveTo(trap.menu) : this.leave(stop, orderAt(stop).after(stop.node));
  }

  /** Follows the line's jump if it has one. */
  leave(stop: PlayLine, otherwise: Next): Prompt | null {
    const order = orderAt(stop);
    const jump = order.jumpOf(stop.node);
    if (!jump) return this.moveOn(stop, otherwise);
    if (!isComputed(jump)) return this.jump(stop, jump.target);
    const trap = computedJumpTrap(order, stop.node, this.isUnderSpeech);
    if (trap === 'passes' || trap === 'restarts') this.trail.note(stop, trap);
    if (trap === 'passes') return this.moveOn(stop, order.after(stop.node.parent!));
    const { target: expression, returns } = jump;
    if (trap !== 'restarts')
      return { type: 'target', expression, returns, targets: this.stage.project.targetsFrom(stop.script) };
    if (returns) this.call(stop);
    return this.moveTo(firstCueOf(stop.script));
  }

  jump(stop: PlayLine, target: string): Prompt | null {
    const order = orderAt(stop);
    const { isRandom, kind } = stop.node.line;
    // The game follows a bare `% =><` that was not picked without noting where to come back to.
    const isUnpicked = isRandom && kind === 'jump' && !this.isPicked;
    if (computedJumpTrap(order, stop.node, this.isUnderSpeech) === 'one-way') this.trail.note(stop, 'one-way');
    else if (order.jumpOf(stop.node)!.returns && !isUnpicked) this.call(stop);
    return this.goTo(stop, target);
  }

  private call(stop: PlayLine): void {
    this.returns = withReturnTo(stop, this.returns);
    if (!isSamePlace(this.returns.at(-1)!, returnPointOf(stop))) this.trail.note(stop, 'return-mistaken');
  }

  private goTo(stop: PlayLine, target: string): Prompt | null {
    if (target === 'END!') return { type: 'ended' };
    if (target === 'END') return this.endCue();
    const cue = cueNamed(this.stage.project, stop.script, target);
    if (cue) return this.moveTo(cue);
    return { type: 'stuck', reason: `Line ${lineNumberOf(stop)} jumps to "${target}", which is not in this project.` };
  }

  endCue(): Prompt | null {
    const back = this.returns.at(-1);
    if (!back) return { type: 'ended' };
    this.returns = this.returns.slice(0, -1);
    this.trail.logReturn(back);
    return this.moveTo(back);
  }
}
