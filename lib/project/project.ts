import { addTo, sameItems } from '@/lib/collections';
import { isPauseDue, pausingOncePer, withoutPauses, type Pausing } from '@/lib/pausing';
import { END_TARGETS, type AddonVersion } from '@/lib/script';
import { Links, type Uids } from './links';
import { fileNode, readScript, type FileNode, type Script, type SourceFile } from './script';

/** What a jump's target means. `unchecked` goes through an import that the project lacks. */
export type Destination =
  { kind: 'cue'; script: Script; cue: FileNode } | { kind: 'end' | 'computed' | 'unchecked' | 'missing' };

/** A line that jumps. */
export interface Reference {
  script: Script;
  jump: FileNode;
}

const END: Destination = { kind: 'end' };
const MISSING: Destination = { kind: 'missing' };

/** The files together, at one moment. Whatever an edit leaves alone is the same object in the next `Project`. */
export class Project {
  constructor(
    readonly scripts: readonly Script[],
    readonly version: AddonVersion,
    /** The same object for as long as no file, path, `import` or `using` changes. */
    readonly links: Links,
  ) {}

  script(id: string): Script | undefined {
    return this.at(this.links.positions.get(id));
  }

  scriptAt(importPath: string): Script | undefined {
    return this.at(this.links.find(importPath));
  }

  /** The file behind each alias, or undefined where the project lacks it. */
  importsOf(script: Script): Map<string, Script | undefined> {
    return new Map([...this.aliasesOf(script)].map(([alias, position]) => [alias, this.at(position)]));
  }

  importersOf({ id }: Script): Script[] {
    return this.links.importers[this.links.positions.get(id)!].map((position) => this.scripts[position]);
  }

  /** The file, and those that it imports. */
  reachOf(script: Script): Set<Script> {
    return new Set([script, ...this.importsOf(script).values()].filter((each) => each !== undefined));
  }

  /** The files that it imports, and those that import it. */
  linkedTo({ id }: Script): Script[] {
    return this.links.neighbours[this.links.positions.get(id)!].map((position) => this.scripts[position]);
  }

  resolveJump(script: Script, target: string): Destination {
    if (target === 'END' || target === 'END!') return END;
    const own = script.cues.get(target);
    if (own) return { kind: 'cue', script, cue: own };
    if (target.startsWith('{{')) return { kind: 'computed' };
    const slash = target.indexOf('/');
    if (slash < 0) return MISSING;
    const alias = target.slice(0, slash);
    const aliases = this.aliasesOf(script);
    const other = this.at(aliases.get(alias));
    if (!other) return aliases.has(alias) ? { kind: 'unchecked' } : MISSING;
    const cue = other.cues.get(target.slice(slash + 1));
    return cue ? { kind: 'cue', script: other, cue } : MISSING;
  }

  /** All that a jump in this file could name: its own cues, the imported ones as `alias/cue`, and the ends. */
  targetsFrom(script: Script): string[] {
    const imported = [...this.importsOf(script)].flatMap(([alias, other]) =>
      [...(other?.cues.keys() ?? [])].map((name) => `${alias}/${name}`),
    );
    return [...script.cues.keys(), ...imported, ...END_TARGETS];
  }

  /** The jumps into a file, from itself and from those that import it, by the cue that they name, defined or not. */
  readonly referencesInto = pausingOncePer((script: Script) => this.findReferences(script));

  private *findReferences(script: Script): Pausing<ReadonlyMap<string, readonly Reference[]>> {
    const references = new Map<string, Reference[]>();
    let count = 0;
    for (const from of new Set([script, ...this.importersOf(script)])) {
      const imports = this.importsOf(from);
      for (const part of from.parts) {
        for (const node of part.section.jumps) {
          const { target } = node.line.jump!;
          const slash = from.cues.has(target) ? -1 : target.indexOf('/');
          if ((slash < 0 ? from : imports.get(target.slice(0, slash))) === script)
            addTo(references, target.slice(slash + 1), { script: from, jump: fileNode(part, node) });
          if (isPauseDue(count++)) yield;
        }
      }
    }
    return references;
  }

  private aliasesOf({ id }: Script): ReadonlyMap<string, number | undefined> {
    return this.links.imports[this.links.positions.get(id)!];
  }

  private at(position: number | undefined): Script | undefined {
    return position === undefined ? undefined : this.scripts[position];
  }
}

/** Reads one project again and again, redoing only the sections whose text has changed. */
export class ProjectReader {
  private known: { version?: AddonVersion; scripts: Map<string, Script> } = { scripts: new Map() };
  private latest: Project | undefined;

  /** Gives the same `Project` again when nothing has changed. Each file that it finishes is kept, even if it is dropped. */
  *read(files: readonly SourceFile[], version: AddonVersion, uids?: Uids): Pausing<Project> {
    if (version !== this.known.version) this.known = { version, scripts: new Map() };
    const known = this.known.scripts;
    const scripts: Script[] = [];
    for (const file of files) {
      const script = yield* readScript(file, version, known.get(file.id));
      known.set(file.id, script);
      scripts.push(script);
    }
    const { latest } = this;
    const isLinked = latest !== undefined && latest.links.holdFor(latest.scripts, scripts, uids);
    if (isLinked && version === latest.version && sameItems(scripts, latest.scripts)) return latest;
    const links = isLinked ? latest.links : new Links(scripts, uids);
    if (!isLinked) for (const id of [...known.keys()]) if (!links.positions.has(id)) known.delete(id);
    return (this.latest = new Project(scripts, version, links));
  }
}

export const readProject = (files: readonly SourceFile[], version: AddonVersion, uids?: Uids): Project =>
  withoutPauses(new ProjectReader().read(files, version, uids));
