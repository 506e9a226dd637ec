import { inFile, type Project, type Script } from '@/lib/project';
import { nameSpan, type Jump, type NumberedLine } from '@/lib/script';
import type { Found, Report } from '../analysis';

export type CueFinding =
  | Found<'unknown-cue', { jump: Jump }>
  | Found<'padded-cue', { cue: NumberedLine }>
  /** `repeat` counts the repeats of this name, from 1. */
  | Found<'duplicate-cue', { first: NumberedLine; repeat: number }>;

/** The compiler only learns the name of `~  name`, with its extra space, once it has passed that line. */
const isPadded = ({ line }: NumberedLine): boolean => nameSpan(line).start > line.body;

export function findCueFaults(script: Script, report: Report<CueFinding>, project: Project): void {
  const repeats = new Map<string, number>();
  for (const where of script.repeatedCues) {
    const { name } = where.line;
    const repeat = (repeats.get(name) ?? 0) + 1;
    repeats.set(name, repeat);
    report({
      check: 'duplicate-cue',
      where,
      span: nameSpan(where.line),
      refused: true,
      first: script.cues.get(name)!,
      repeat,
    });
  }
  for (let at = 0; at < script.parts.length; at++) {
    const part = script.parts[at];
    const { jumps } = part.section;
    for (let index = 0; index < jumps.length; index++) {
      const node = jumps[index];
      const jump = node.line.jump!;
      const destination = project.resolveJump(script, jump.target);
      if (destination.kind === 'missing') {
        report({ check: 'unknown-cue', where: inFile(part, node), span: jump, refused: !node.ignored, jump });
      } else if (destination.kind === 'cue' && destination.script === script) {
        const { cue } = destination;
        if (cue.index > part.firstLine + node.index && isPadded(cue))
          report({ check: 'padded-cue', where: inFile(part, node), span: jump, refused: !node.ignored, cue });
      }
    }
  }
}
