import { END_TARGETS, resolveImport, type AddonVersion, type Jump, type Line, type TreeNode } from '@/lib/script';
import { Flow, type Next } from './flow';

export interface PlayFile {
  id: string;
  path: string;
  lines(): readonly Line[];
}

export interface Position {
  fileId: string;
  node: Next;
}

/** A project's files, each arranged for play when it is first reached. */
export class Program {
  private readonly flows = new Map<string, Flow>();
  private readonly joins = new Map<string, Set<Next>>();

  constructor(
    private readonly files: readonly PlayFile[],
    private readonly version: AddonVersion,
  ) {}

  flowOf(fileId: string): Flow {
    if (!this.flows.has(fileId))
      this.flows.set(fileId, new Flow(this.files.find((file) => file.id === fileId)!.lines()));
    return this.flows.get(fileId)!;
  }

  private importedBy(fileId: string, alias: string): PlayFile | undefined {
    const path = this.flowOf(fileId).imports.get(alias);
    return path === undefined ? undefined : resolveImport(path, this.files);
  }

  findCue(fileId: string, target: string): Position | undefined {
    const own = this.flowOf(fileId).cues.get(target);
    if (own) return { fileId, node: own };
    const slash = target.indexOf('/');
    const other = slash < 0 ? undefined : this.importedBy(fileId, target.slice(0, slash));
    const node = other && this.flowOf(other.id).cues.get(target.slice(slash + 1));
    return node && { fileId: other.id, node };
  }

  /** All that a jump in this file could name. */
  targetsFrom(fileId: string): string[] {
    const flow = this.flowOf(fileId);
    const imported = [...flow.imports.keys()].flatMap((alias) => {
      const other = this.importedBy(fileId, alias);
      return other ? [...this.flowOf(other.id).cues.keys()].map((cue) => `${alias}/${cue}`) : [];
    });
    return [...flow.cues.keys(), ...imported, ...END_TARGETS];
  }

  /** Version 3 also follows a jump on the last line of continued speech. */
  jumpOf(fileId: string, node: TreeNode): Jump | null {
    const continued =
      this.version === 3 && node.line.kind === 'speech' ? this.flowOf(fileId).childrenOf(node).at(-1) : undefined;
    return node.line.jump ?? continued?.line.jump ?? null;
  }

  /** True where more than one way leads to a line. */
  isJoin({ fileId, node }: Position): boolean {
    if (!this.joins.has(fileId)) {
      const reached = new Set<Next>();
      const joins = new Set<Next>();
      for (const from of this.flowOf(fileId).nodes) {
        for (const to of this.waysOut(fileId, from)) (reached.has(to) ? joins : reached).add(to);
      }
      this.joins.set(fileId, joins);
    }
    return this.joins.get(fileId)!.has(node);
  }

  private waysOut(fileId: string, node: TreeNode): Next[] {
    const flow = this.flowOf(fileId);
    const { line, parent } = node;
    if (node.ignored || line.isSimultaneous || parent?.line.kind === 'speech' || parent?.line.jump) return [];
    const jump = this.jumpOf(fileId, node);
    if (jump) {
      const cue = flow.cues.get(jump.target);
      return [...(cue ? [cue] : []), ...(jump.returns ? [flow.returnPoint(node)] : [])];
    }
    switch (line.kind) {
      case 'if':
      case 'elif':
      case 'while':
        return [flow.into(node), flow.whenFalse(node)];
      case 'match':
        return flow.childrenOf(node).every((child) => child.line.kind === 'when') ? [flow.after(node)] : [];
      case 'else':
      case 'when':
      case 'response':
      case 'random':
        return [flow.into(node)];
      default:
        return [flow.after(node)];
    }
  }
}
