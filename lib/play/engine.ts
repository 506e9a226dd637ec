import { contentOf, type Code, type TreeNode } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import type { Flow, Next } from './flow';
import type { Position, Program } from './program';
import { conditionalsIn, speechOf, type Speech } from './speech';
import type { Answer, Condition, Entry, Happening, Option, PlayState, Prompt, Visit } from './state';

export type Remembered = ReadonlyMap<string, boolean>;

export const MAX_STEPS = 500;

/** Plays on from a state until something has to be asked. Each step gives a prompt, or null once it has moved on. */
class Run {
  private at: Position;
  private isPicked: boolean;
  private readonly returns: Position[];
  private readonly truths: Map<string, boolean>;
  private readonly transcript: Entry[];
  private readonly path: Visit[];

  constructor(
    private readonly program: Program,
    private readonly remembered: Remembered,
    state: Omit<PlayState, 'prompt'>,
  ) {
    this.at = state.at;
    this.isPicked = state.isPicked;
    this.returns = [...state.returns];
    this.truths = new Map(state.truths);
    this.transcript = [...state.transcript];
    this.path = [...state.path];
  }

  private get flow(): Flow {
    return this.program.flowOf(this.at.fileId);
  }

  /** A long scene is not a loop, so the guard only stops play on a line that it has already passed. */
  finish(first: Prompt | null): PlayState {
    const passed = new Set<Next>();
    let prompt = first;
    for (let steps = 0; !prompt; steps++) {
      const { node } = this.at;
      prompt = steps >= MAX_STEPS && node && passed.has(node) ? { type: 'loop' } : this.step();
      passed.add(node);
    }
    const { at, isPicked, returns, truths, transcript, path } = this;
    return { at, isPicked, returns, truths, transcript, path, prompt };
  }

  answer(answer: Answer, prompt: Prompt): Prompt | null {
    const node = this.at.node!;
    switch (answer.type) {
      case 'truth':
        this.truths.set(answer.key, answer.holds);
        return null;
      case 'continue':
        this.log(node, { type: 'mutation', text: contentOf(node.line) });
        return this.moveTo(this.flow.after(node));
      case 'target':
        return this.jump(node, answer.target);
      case 'pick':
        return prompt.type === 'match' ? this.takeCase(node, answer.line) : this.takeOption(node, answer.line);
    }
  }

  /** A menu or `%` group enters the path as the line that is picked from it. */
  moveTo(node: Next, fileId = this.at.fileId): null {
    this.at = { fileId, node };
    this.isPicked = false;
    this.truths.clear();
    if (!node || !this.flow.groupOf(node)) this.visit(node, this.program.isJoin(this.at));
    return null;
  }

  private visit(node: Next, isJoin: boolean): void {
    const text = node ? node.line.text.trim() : 'End of file';
    this.path.push({ fileId: this.at.fileId, line: node ? node.index + 1 : 0, text, isJoin });
  }

  private log(node: TreeNode, entry: Happening): void {
    this.transcript.push({ ...entry, fileId: this.at.fileId, line: node.index + 1 });
  }

  private conditionOf(node: TreeNode, code: Code): Condition & { holds: boolean | undefined } {
    const key = `${this.at.fileId}:${node.index + 1}:${code.start}`;
    return { key, text: sliceOf(node.line.text, code).trim(), holds: this.truths.get(key) ?? this.remembered.get(key) };
  }

  private step(): Prompt | null {
    const { node } = this.at;
    if (!node) return this.endCue();
    const { flow } = this;
    const group = flow.groupOf(node);
    if (group && !this.isPicked) return this.offer(group);
    switch (node.line.kind) {
      case 'speech':
        return this.say(node);
      case 'mutation':
        return { type: 'mutation', text: contentOf(node.line) };
      case 'if':
      case 'elif':
      case 'while':
        return this.branch(node);
      case 'match':
        return this.offerCases(node);
      case 'cue':
        return this.moveTo(flow.into(node));
      default:
        return this.leave(node, flow.into(node));
    }
  }

  private branch(node: TreeNode): Prompt | null {
    if (node.line.code.length === 0) return this.moveTo(this.flow.into(node));
    const { holds, ...condition } = this.conditionOf(node, node.line.code[0]);
    if (holds === undefined) return { type: 'condition', condition, isInline: false };
    this.log(node, { type: 'condition', text: condition.text, holds });
    return this.moveTo(holds ? this.flow.into(node) : this.flow.whenFalse(node));
  }

  private askInline(nodes: readonly TreeNode[]): Prompt | null {
    const conditions = nodes.flatMap((node) =>
      conditionalsIn(node.line).map(({ code }) => this.conditionOf(node, code)),
    );
    const open = conditions.find(({ holds }) => holds === undefined);
    return open ? { type: 'condition', condition: { key: open.key, text: open.text }, isInline: true } : null;
  }

  private speech(node: TreeNode): Speech {
    return speechOf(node.line, (code) => this.conditionOf(node, code).holds === true);
  }

  private say(node: TreeNode): Prompt | null {
    const { flow } = this;
    const voices = [node, ...flow.simultaneousWith(node)].map((voice) => [voice, ...flow.childrenOf(voice)]);
    const question = this.askInline(voices.flat());
    if (question) return question;
    for (const lines of voices) {
      const parts = lines.map((line) => this.speech(line));
      this.log(lines[0], {
        type: 'say',
        isSimultaneous: lines[0] !== node,
        speaker: parts[0].speaker,
        text: parts.map((part) => part.text).join('\n'),
        tags: parts.flatMap((part) => part.tags),
        mutations: parts.flatMap((part) => part.mutations),
      });
    }
    return this.leave(node, flow.after(node));
  }

  private labelOf(node: TreeNode): string {
    if (node.line.kind === 'random') return this.flow.childrenOf(node)[0]?.line.text.trim() ?? '(nothing)';
    if (node.line.kind !== 'response') return contentOf(node.line);
    const { speaker, text } = this.speech(node);
    return speaker ? `${speaker}: ${text}` : text;
  }

  private offer(group: readonly TreeNode[]): Prompt | null {
    const type = group[0].line.kind === 'response' ? 'response' : 'random';
    const question = type === 'response' ? this.askInline(group) : null;
    if (question) return question;
    const options = group.map((node): Option => {
      const gate = node.line.gate && this.conditionOf(node, node.line.gate);
      return { line: node.index + 1, label: this.labelOf(node), ...(gate && { gate }) };
    });
    const isSkipped = type === 'random' && options.every(({ gate }) => gate?.holds === false);
    return isSkipped ? this.moveTo(this.flow.after(group[0])) : { type, options };
  }

  private takeOption(first: TreeNode, line: number): null {
    const node = this.flow.groupOf(first)!.find((each) => each.index + 1 === line)!;
    this.visit(node, this.program.isJoin(this.at));
    this.log(node, { type: node.line.kind === 'response' ? 'response' : 'random', text: this.labelOf(node) });
    this.at = { ...this.at, node };
    this.isPicked = true;
    return null;
  }

  private offerCases(node: TreeNode): Prompt {
    const cases = this.flow.childrenOf(node);
    const whens = cases.filter(({ line }) => line.kind === 'when');
    const options = whens.map(({ index, line }) => ({ line: index + 1, label: contentOf(line) }));
    const subject = sliceOf(node.line.text, node.line.code[0]).trim();
    return {
      type: 'match',
      subject,
      options: [...options, { line: 0, label: whens.length < cases.length ? 'else' : 'None of these' }],
    };
  }

  private takeCase(node: TreeNode, line: number): null {
    const cases = this.flow.childrenOf(node);
    const taken = cases.find((each) => (line === 0 ? each.line.kind !== 'when' : each.index + 1 === line));
    this.log(node, { type: 'match', text: `${contentOf(node.line)} → ${taken ? contentOf(taken.line) : 'none'}` });
    return this.moveTo(taken ?? this.flow.after(node));
  }

  /** Follows the line's jump if it has one. */
  private leave(node: TreeNode, otherwise: Next): Prompt | null {
    const jump = this.program.jumpOf(this.at.fileId, node);
    if (!jump) return this.moveTo(otherwise);
    if (!jump.target.startsWith('{{')) return this.jump(node, jump.target);
    return { type: 'target', expression: jump.target, targets: this.program.targetsFrom(this.at.fileId) };
  }

  private jump(node: TreeNode, target: string): Prompt | null {
    const { fileId } = this.at;
    if (this.program.jumpOf(fileId, node)!.returns) {
      const back = { fileId, node: this.flow.returnPoint(node) };
      const top: Position | undefined = this.returns[this.returns.length - 1];
      // The game does not stack the same return twice running.
      if (top?.node !== back.node || top.fileId !== fileId) this.returns.push(back);
    }
    if (target === 'END!') return { type: 'ended' };
    if (target === 'END') return this.endCue();
    const cue = this.program.findCue(fileId, target);
    if (cue) return this.moveTo(cue.node, cue.fileId);
    return { type: 'stuck', reason: `Line ${node.index + 1} jumps to "${target}", which is not in this project.` };
  }

  private endCue(): Prompt | null {
    const back = this.returns.pop();
    return back ? this.moveTo(back.node, back.fileId) : { type: 'ended' };
  }
}

/** Starts at a cue, or with null at the top of the file. */
export function startPlay(program: Program, fileId: string, cue: string | null, remembered: Remembered): PlayState {
  const flow = program.flowOf(fileId);
  const node = (cue === null ? flow.nodes[0] : flow.cues.get(cue)) ?? null;
  const run = new Run(program, remembered, {
    at: { fileId, node },
    isPicked: false,
    returns: [],
    truths: new Map(),
    transcript: [],
    path: [],
  });
  return run.finish(run.moveTo(node));
}

/** The state after an answer to `state.prompt`. */
export function answerPlay(program: Program, state: PlayState, answer: Answer, remembered: Remembered): PlayState {
  const run = new Run(program, remembered, state);
  return run.finish(run.answer(answer, state.prompt));
}
