import type { Jump, Spot } from '@/lib/script';
import { inFile, type FileAnalysis } from '../../analysis/file';

/** The file behind each alias, or undefined where the project lacks it. */
export type Imports = ReadonlyMap<string, FileAnalysis | undefined>;

export interface BrokenJump {
  spot: Spot;
  jump: Jump;
  isCompiled: boolean;
}

function isImported(target: string, imports: Imports): boolean {
  const slash = target.indexOf('/');
  const alias = target.slice(0, slash);
  if (slash < 0 || !imports.has(alias)) return false;
  const name = target.slice(slash + 1);
  return imports.get(alias)?.cues.has(name) !== false;
}

/** The compiler only learns the name of `~  name`, with its extra space, once it has passed that line. */
const isPadded = ({ line }: Spot): boolean => line.end - line.name.length > line.body;

/** Fills `reached` with the cues that some jump leads to. */
export function findBrokenJumps(file: FileAnalysis, imports: Imports, reached: Set<string>): BrokenJump[] {
  const broken: BrokenJump[] = [];
  for (let at = 0; at < file.parts.length; at++) {
    const part = file.parts[at];
    const { jumps } = part.section;
    for (let index = 0; index < jumps.length; index++) {
      const node = jumps[index];
      const jump = node.line.jump!;
      const { target } = jump;
      if (target === 'END' || target === 'END!') continue;
      const cue = file.cues.get(target);
      if (cue && !(cue.index > part.firstLine + node.index && isPadded(cue))) reached.add(target);
      else if (!target.startsWith('{{') && !isImported(target, imports))
        broken.push({ spot: inFile(part, node), jump, isCompiled: !node.ignored });
    }
  }
  return broken;
}
