import { lineNumberOf, orderAt, type PlayLine } from '@/lib/project/flow';
import { isTakenUnpicked } from '@/lib/project/flow-order';
import { contentOf, type TreeNode } from '@/lib/script';
import { Cursor } from './cursor';
import { NOTES } from './notes';
import { codeText, Questions } from './questions';
import type { Answer, PlayState, Prompt, Remembered, Stage } from './state';
import { Trail } from './trail';

const beside = (stop: PlayLine, nodes: readonly TreeNode[]): PlayLine[] => nodes.map((node) => ({ ...stop, node }));

/** Plays on from a state until something has to be asked. Each step gives a prompt, or null once it has moved on. */
export class Run {
  readonly cursor: Cursor;
  private readonly questions: Questions;
  private readonly trail: Trail;

  constructor(
    private readonly stage: Stage,
    remembered: Remembered,
    state: Omit<PlayState, 'prompt'>,
  ) {
    this.trail = new Trail(state);
    this.cursor = new Cursor(stage, this.trail, state);
    this.questions = new Questions(this.cursor.asked, remembered);
  }

  finish(first: Prompt | null): PlayState {
    const { cursor, trail } = this;
    const { guard } = cursor;
    let prompt = first;
    let loopStart = 0;
    while (!prompt) {
      if (!guard.isRepeating) loopStart = trail.transcript.length;
      prompt = guard.hasRunOut ? { type: 'loop', isSilent: !trail.hasSpeechSince(loopStart) } : this.step();
    }
    const { at, isPicked, isUnderSpeech, returns, asked } = cursor;
    const { transcript, path } = trail;
    return { at, isPicked, isUnderSpeech, returns, asked, stretch: guard, transcript, path, prompt };
  }

  answer(answer: Answer): Prompt | null {
    const stop = this.cursor.at as PlayLine;
    switch (answer.type) {
      case 'truth': {
        const { asked } = this.cursor;
        asked.set(answer.key, { ...asked.get(answer.key)!, holds: answer.holds });
        return null;
      }
      case 'continue':
        return this.mutate(stop);
      case 'target':
        return this.cursor.jump(stop, answer.target);
      case 'pick':
        return stop.node.line.kind === 'match' ? this.takeCase(stop, answer.line) : this.takeOption(stop, answer.line);
    }
  }

  private step(): Prompt | null {
    const stop = this.cursor.at;
    if (!stop.node) return this.cursor.endCue();
    const { node } = stop;
    const order = orderAt(stop);
    const group = this.cursor.isPicked ? null : order.groupOf(node);
    if (group) return this.offer(stop, beside(stop, group));
    switch (node.line.kind) {
      case 'speech':
        return this.say(stop);
      case 'mutation':
        // Once play is going round, waiting at each mutation would only put off saying so.
        return this.cursor.guard.isRepeating ? this.mutate(stop) : { type: 'mutation', text: contentOf(node.line) };
      case 'if':
      case 'elif':
      case 'while':
        return this.branch(stop);
      case 'match':
        return this.offerCases(stop);
      case 'cue':
        this.trail.log(stop, { type: 'cue', text: node.line.name, isReturn: false });
        return this.cursor.moveOn(stop, order.into(node));
      default:
        return this.cursor.leave(stop, order.into(node));
    }
  }

  private branch(stop: PlayLine): Prompt | null {
    const { node } = stop;
    const order = orderAt(stop);
    if (node.line.code.length === 0) return this.cursor.moveOn(stop, order.into(node));
    const condition = this.questions.conditionOf(stop, node.line.code[0]);
    const { holds } = condition;
    if (holds === undefined) return { type: 'condition', condition, isInline: false };
    this.trail.logAnswers(stop, [condition]);
    return this.cursor.moveOn(stop, holds ? order.into(node) : order.whenFalse(node));
  }

  private say(stop: PlayLine): Prompt | null {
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
    return this.cursor.leaveShown(stop);
  }

  private mutate(stop: PlayLine): Prompt | null {
    this.trail.log(stop, { type: 'mutation', text: contentOf(stop.node.line) });
    return this.cursor.leaveShown(stop);
  }

  private offer(stop: PlayLine, group: readonly PlayLine[]): Prompt | null {
    const { questions, trail } = this;
    if (stop.node.line.kind === 'response') {
      const note = !this.cursor.isUnderSpeech && trail.endsInSpeech ? NOTES['empty-balloon'] : undefined;
      return questions.askInline(group) ?? { type: 'response', options: questions.optionsOf(group), note };
    }
    const options = questions.optionsOf(group);
    if (options.some(({ gate }) => gate?.holds !== false)) return { type: 'random', options };
    for (const each of group) trail.logAnswers(each, [questions.gateOf(each)]);
    const order = orderAt(stop);
    if (!isTakenUnpicked(stop.node)) return this.cursor.moveOn(stop, order.after(stop.node));
    trail.note(stop, 'taken-unpicked');
    trail.visit(stop, this.stage.joins.has(stop));
    return this.cursor.leave(stop, order.into(stop.node));
  }

  private takeOption(stop: PlayLine, line: number): null {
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
    this.cursor.pick(picked);
    return null;
  }

  private offerCases(stop: PlayLine): Prompt {
    const cases = beside(stop, orderAt(stop).childrenOf(stop.node));
    const whens = cases.filter(({ node }) => node.line.kind === 'when');
    const otherwise = { line: 0, label: whens.length < cases.length ? 'else' : 'None of these' };
    const subject = codeText(stop, stop.node.line.code[0]);
    return { type: 'match', subject, options: [...this.questions.optionsOf(whens), otherwise] };
  }

  private takeCase(stop: PlayLine, line: number): Prompt | null {
    const order = orderAt(stop);
    const cases = beside(stop, order.childrenOf(stop.node));
    const taken = cases.find((each) => (line === 0 ? each.node.line.kind !== 'when' : lineNumberOf(each) === line));
    const text = `${contentOf(stop.node.line)} → ${taken ? contentOf(taken.node.line) : 'none'}`;
    this.trail.log(stop, { type: 'match', text });
    if (taken && order.failsAfter(taken.node)) this.trail.note(taken, 'early-else');
    return this.cursor.moveOn(stop, taken?.node ?? order.after(stop.node));
  }
}
