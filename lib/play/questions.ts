import { groupBy } from '@/lib/collections';
import { keyOf, lineNumberOf, orderAt, type PlayLine } from '@/lib/project/flow';
import { conditionalsIn, contentOf, type Code } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import { speechOf, type Speech } from './speech';
import type { Condition, Option, Prompt, Truths } from './state';

export type Asked = Condition & { holds: boolean | undefined };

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
    private readonly truths: Map<string, boolean>,
    private readonly remembered: Truths,
  ) {}

  conditionOf(stop: PlayLine, code: Code): Asked {
    const key = `${keyOf(stop)}:${code.start}`;
    const holds = this.truths.get(key) ?? this.remembered.get(key);
    if (holds !== undefined) this.truths.set(key, holds);
    return { key, text: codeText(stop, code), holds };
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
    return open ? { type: 'condition', condition: { key: open.key, text: open.text }, isInline: true } : null;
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
