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
  type Place,
  type Returns,
  type Stop,
} from '@/lib/project/flow';
import { lookAhead } from '@/lib/project/flow-look-ahead';
import { continuesGroup, isTakenUnpicked, type Next } from '@/lib/project/flow-order';
import { contentOf, type TreeNode } from '@/lib/script';
import { LoopGuard } from './loop-guard';
import { NOTES } from './notes';
import { codeText, Questions } from './questions';
import type { Answer, PlayState, Prompt, Stage, Truths } from './state';
import { Trail } from './trail';

const beside = (stop: Stop, nodes: readonly TreeNode[]): Stop[] => nodes.map((node) => ({ ...stop, node }));

/** Plays on from a state until something has to be asked. Each step gives a prompt, or null once it has moved on. */
export class Run {
  private at: Place;
  private isPicked: boolean;
  private returns: Returns;
  private isUnderSpeech: boolean;
  private readonly questions: Questions;
  private readonly trail: Trail;
  private readonly guard: LoopGuard;

  constructor(
    private readonly stage: Stage,
    remembered: Truths,
    state: Omit<PlayState, 'prompt'>,
  ) {
    ({ at: this.at, isPicked: this.isPicked, isUnderSpeech: this.isUnderSpeech, returns: this.returns } = state);
    this.questions = new Questions(state.truths, remembered);
    this.trail = new Trail(state);
    this.guard = new LoopGuard(state.stretch);
  }

  finish(first: Prompt | null): PlayState {
    const { guard, trail } = this;
    let prompt = first;
    let loopStart = 0;
    while (!prompt) {
      if (!guard.isRepeating) loopStart = trail.transcript.length;
      prompt = guard.hasRunOut ? { type: 'loop', isSilent: !trail.hasSpeechSince(loopStart) } : this.step();
    }
    const { at, isPicked, isUnderSpeech, returns } = this;
    const { transcript, path } = trail;
    const { truths } = this.questions;
    return { at, isPicked, isUnderSpeech, returns, truths, stretch: guard, transcript, path, prompt };
  }

  answer(answer: Answer): Prompt | null {
    const stop = this.at as Stop;
    switch (answer.type) {
      case 'truth':
        this.questions.truths.set(answer.key, answer.holds);
        return null;
      case 'continue':
        return this.mutate(stop);
      case 'target':
        return this.jump(stop, answer.target);
      case 'pick':
        return stop.node.line.kind === 'match' ? this.takeCase(stop, answer.line) : this.takeOption(stop, answer.line);
    }
  }

  /** A menu or `%` group enters the path as the line that is picked from it. */
  moveTo(place: Place): Prompt | null {
    const problems = this.stage.blocked.get(place.script.id);
    if (problems) return { type: 'blocked', script: place.script, problems };
    if (this.isPicked && this.at.node?.line.kind === 'response') this.isUnderSpeech = false;
    this.at = place;
    this.isPicked = false;
    this.questions.truths.clear();
    this.guard.pass(place, this.returns);
    if (place.node?.line.isRandom && continuesGroup(place.node)) this.trail.note(place, 'rolled-again');
    if (!place.node || !orderAt(place).groupOf(place.node)) this.trail.visit(place, this.stage.joins.has(place));
    return null;
  }

  private moveOn(from: Stop, next: Next): Prompt | null {
    return this.moveTo(placeOf(from, next));
  }

  private step(): Prompt | null {
    const stop = this.at;
    if (!stop.node) return this.endCue();
    const { node } = stop;
    const order = orderAt(stop);
    const group = this.isPicked ? null : order.groupOf(node);
    if (group) return this.offer(stop, beside(stop, group));
    switch (node.line.kind) {
      case 'speech':
        return this.say(stop);
      case 'mutation':
        // Once play is going round, waiting at each mutation would only put off saying so.
        return this.guard.isRepeating ? this.mutate(stop) : { type: 'mutation', text: contentOf(node.line) };
      case 'if':
      case 'elif':
      case 'while':
        return this.branch(stop);
      case 'match':
        return this.offerCases(stop);
      case 'cue':
        this.trail.log(stop, { type: 'cue', text: node.line.name, isReturn: false });
        return this.moveOn(stop, order.into(node));
      default:
        return this.leave(stop, order.into(node));
    }
  }

  private branch(stop: Stop): Prompt | null {
    const { node } = stop;
    const order = orderAt(stop);
    if (node.line.code.length === 0) return this.moveOn(stop, order.into(node));
    const asked = this.questions.conditionOf(stop, node.line.code[0]);
    const { holds, ...condition } = asked;
    if (holds === undefined) return { type: 'condition', condition, isInline: false };
    this.trail.logAnswers(stop, [asked]);
    return this.moveOn(stop, holds ? order.into(node) : order.whenFalse(node));
  }

  private say(stop: Stop): Prompt | null {
    const order = orderAt(stop);
    const voices = [stop.node, ...order.simultaneousWith(stop.node)].map((voice) =>
      beside(stop, [voice, ...order.childrenOf(voice)]),
    );
    const question = this.questions.askInline(voices.flat());
    if (question) return question;
    for (const lines of voices) {
      const parts = lines.map((line) => this.questions.speechOf(line));
      for (const line of lines) this.trail.logAnswers(line, this.questions.inlineConditionsOf(line));
      this.trail.log(lines[0], {
        type: 'say',
        isSimultaneous: lines !== voices[0],
        speaker: parts[0].speaker,
        text: parts.map((part) => part.text).join('\n'),
        tags: parts.flatMap((part) => part.tags),
        mutations: parts.flatMap((part) => part.mutations),
      });
    }
    return this.leaveShown(stop);
  }

  private mutate(stop: Stop): Prompt | null {
    this.trail.log(stop, { type: 'mutation', text: contentOf(stop.node.line) });
    return this.leaveShown(stop);
  }

  /** Leaves a speech or a mutation, from which the game looks ahead. */
  private leaveShown(stop: Stop): Prompt | null {
    const { returns, hasMenu, trap } = lookAhead(this.stage.project, stop, this.returns);
    this.returns = returns;
    this.isUnderSpeech = hasMenu === true && stop.node.line.kind === 'speech';
    if (trap) this.trail.note(stop, trap.oversight);
    const isMenuNext = trap && trap.oversight !== 'wrong-file' && trap.oversight !== 'menu-dropped';
    return isMenuNext ? this.moveTo(trap.menu) : this.leave(stop, orderAt(stop).after(stop.node));
  }

  private offer(stop: Stop, group: readonly Stop[]): Prompt | null {
    const { questions, trail } = this;
    if (stop.node.line.kind === 'response') {
      const note = !this.isUnderSpeech && trail.endsInSpeech ? NOTES['empty-balloon'] : undefined;
      return questions.askInline(group) ?? { type: 'response', options: questions.optionsOf(group), note };
    }
    const options = questions.optionsOf(group);
    if (options.some(({ gate }) => gate?.holds !== false)) return { type: 'random', options };
    for (const each of group) trail.logAnswers(each, [questions.gateOf(each)]);
    const order = orderAt(stop);
    if (!isTakenUnpicked(stop.node)) return this.moveOn(stop, order.after(stop.node));
    trail.note(stop, 'taken-unpicked');
    trail.visit(stop, this.stage.joins.has(stop));
    return this.leave(stop, order.into(stop.node));
  }

  private takeOption(stop: Stop, line: number): null {
    const { questions, trail } = this;
    const group = beside(stop, orderAt(stop).groupOf(stop.node)!);
    const picked = group.find((each) => lineNumberOf(each) === line)!;
    const isResponse = picked.node.line.kind === 'response';
    for (const each of group)
      trail.logAnswers(each, [questions.gateOf(each), ...(isResponse ? questions.inlineConditionsOf(each) : [])]);
    trail.visit(picked, this.stage.joins.has(stop));
    const text = questions.labelOf(picked);
    trail.log(
      picked,
      isResponse ? { type: 'response', text, tags: questions.speechOf(picked).tags } : { type: 'random', text },
    );
    this.at = picked;
    this.isPicked = true;
    return null;
  }

  private offerCases(stop: Stop): Prompt {
    const cases = beside(stop, orderAt(stop).childrenOf(stop.node));
    const whens = cases.filter(({ node }) => node.line.kind === 'when');
    const otherwise = { line: 0, label: whens.length < cases.length ? 'else' : 'None of these' };
    const subject = codeText(stop, stop.node.line.code[0]);
    return { type: 'match', subject, options: [...this.questions.optionsOf(whens), otherwise] };
  }

  private takeCase(stop: Stop, line: number): Prompt | null {
    const order = orderAt(stop);
    const cases = beside(stop, order.childrenOf(stop.node));
    const taken = cases.find((each) => (line === 0 ? each.node.line.kind !== 'when' : lineNumberOf(each) === line));
    const text = `${contentOf(stop.node.line)} → ${taken ? contentOf(taken.node.line) : 'none'}`;
    this.trail.log(stop, { type: 'match', text });
    if (taken && order.failsAfter(taken.node)) this.trail.note(taken, 'early-else');
    return this.moveOn(stop, taken?.node ?? order.after(stop.node));
  }

  /** Follows the line's jump if it has one. */
  private leave(stop: Stop, otherwise: Next): Prompt | null {
    const order = orderAt(stop);
    const jump = order.jumpOf(stop.node);
    if (!jump) return this.moveOn(stop, otherwise);
    if (!isComputed(jump)) return this.jump(stop, jump.target);
    const trap = computedJumpTrap(order, stop.node, this.isUnderSpeech);
    if (trap === 'passes' || trap === 'restarts') this.trail.note(stop, trap);
    if (trap === 'passes') return this.moveOn(stop, order.after(stop.node.parent!));
    if (trap !== 'restarts')
      return { type: 'target', expression: jump.target, targets: this.stage.project.targetsFrom(stop.script) };
    if (jump.returns) this.call(stop);
    return this.moveTo(firstCueOf(stop.script));
  }

  private jump(stop: Stop, target: string): Prompt | null {
    const order = orderAt(stop);
    const { isRandom, kind } = stop.node.line;
    // The game follows a bare `% =><` that was not picked without noting where to come back to.
    const isUnpicked = isRandom && kind === 'jump' && !this.isPicked;
    if (computedJumpTrap(order, stop.node, this.isUnderSpeech) === 'one-way') this.trail.note(stop, 'one-way');
    else if (order.jumpOf(stop.node)!.returns && !isUnpicked) this.call(stop);
    return this.goTo(stop, target);
  }

  private call(stop: Stop): void {
    this.returns = withReturnTo(stop, this.returns);
    if (!isSamePlace(this.returns.at(-1)!, returnPointOf(stop))) this.trail.note(stop, 'return-mistaken');
  }

  private goTo(stop: Stop, target: string): Prompt | null {
    if (target === 'END!') return { type: 'ended' };
    if (target === 'END') return this.endCue();
    const cue = cueNamed(this.stage.project, stop.script, target);
    if (cue) return this.moveTo(cue);
    return { type: 'stuck', reason: `Line ${lineNumberOf(stop)} jumps to "${target}", which is not in this project.` };
  }

  private endCue(): Prompt | null {
    const back = this.returns.at(-1);
    if (!back) return { type: 'ended' };
    this.returns = this.returns.slice(0, -1);
    this.trail.logReturn(back);
    return this.moveTo(back);
  }
}
