import { groupBy } from '@/lib/collections';
import { keyOf, lineNumberOf, orderAt, type PlayLine } from '@/lib/project/flow';
import { conditionalsIn, contentOf, tokenise, type Code } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import { speechOf, type Speech } from './speech';
import type { Asked, Option, Prompt, Remembered } from './state';

const CONSTANTS: Remembered = new Map([
  ['true', true],
  ['false', false],
]);

const wordingOf = ({ source }: Code['expression']): string =>
  tokenise(source)
    .filter(({ type }) => type !== 'comment')
    .map(({ start, end }) => source.slice(start, end))
    .join(' ');

export const codeText = ({ node }: PlayLine, code: Code): string => sliceOf(node.line.text, code).trim();

function withLineNumbers(options: Option[]): Option[] {
  const alike = groupBy(options, ({ label }) => label);
  return options.map((option) =>
    alike.get(option.label)!.length > 1 ? { ...option, label: `${option.label} (line ${option.line})` } : option,
  );
}

/** What play asks about the line at hand, and the answers that it has. */
export class Questions {
  constructor(
    private readonly asked: Map<string, Asked>,
    private readonly remembered: Remembered,
  ) {}

  conditionOf(stop: PlayLine, code: Code): Asked {
    const key = `${keyOf(stop)}:${code.start}`;
    const earlier = this.asked.get(key);
    const wording = earlier?.wording ?? wordingOf(code.expression);
    const holds = earlier?.holds ?? CONSTANTS.get(wording) ?? this.remembered.get(wording);
    const nth = stop.node.line.code.filter(({ role }) => role === code.role).indexOf(code);
    const asked = { key, text: codeText(stop, code), wording, line: lineNumberOf(stop), nth, holds };
    this.asked.set(key, asked);
    return asked;
  }

  gateOf(stop: PlayLine): Asked | null {
    return stop.node.line.gate && this.conditionOf(stop, stop.node.line.gate);
  }

  inlineConditionsOf(stop: PlayLine): Asked[] {
    return conditionalsIn(stop.node.line).pairs.map(({ code }) => this.conditionOf(stop, code));
  }

  /** The first `[if]` in these lines that has no answer yet. */
  askInline(stops: readonly PlayLine[]): Prompt | null {
    const open = stops.flatMap((stop) => this.inlineConditionsOf(stop)).find(({ holds }) => holds === undefined);
    return open ? { type: 'condition', condition: open, isInline: true } : null;
  }

  speechOf(stop: PlayLine): Speech {
    return speechOf(stop.node.line, (code) => this.conditionOf(stop, code).holds === true);
  }

  labelOf(stop: PlayLine): string {
    const { node } = stop;
    if (node.line.kind === 'random') return orderAt(stop).childrenOf(node)[0]?.line.text.trim() ?? '(nothing)';
    if (node.line.kind !== 'response') return contentOf(node.line);
    const { speaker, text } = this.speechOf(stop);
    return speaker ? `${speaker}: ${text}` : text;
  }

  optionsOf(stops: readonly PlayLine[]): Option[] {
    return withLineNumbers(
      stops.map((stop) => {
        const gate = this.gateOf(stop);
        return { line: lineNumberOf(stop), label: this.labelOf(stop), ...(gate && { gate }) };
      }),
    );
  }
}
