import { NO_ITEMS, sameItems } from '@/lib/collections';
import { Names, type DeclaredGlobal, type Game, type Scope } from '@/lib/game';
import { isPauseDue, withoutPauses, type Pausing } from '@/lib/pausing';
import {
  CHARACTERS_PER_PAUSE,
  ProjectReader,
  type Project,
  type Script,
  type Section,
  type SourceFile,
} from '@/lib/project';
import type { AddonVersion } from '@/lib/script';
import { contextOf } from '@/lib/typing';
import { Census, type Verdicts } from './census';
import { checkFile } from './check-file';
import { walkCode, type WalkedExpressions } from './code-walk';
import type { LintProblem, RenamedCue } from './problem';
import { recoverSection } from './recover';
import type { CodeContext, FileContext, FileFinding } from './rule';
import { toProblem } from './to-problem';
import { SURVEYS, walkSection, type WalkedSection } from './walk';

/** All that a project's problems depend on. */
export interface LintInput {
  files: readonly SourceFile[];
  globals: readonly DeclaredGlobal[];
  game?: Game;
  cast?: readonly string[];
  renamedCues?: readonly RenamedCue[];
  addonVersion: AddonVersion;
}

export interface LintResult {
  project: Project;
  /** The same object until the globals or the game change. */
  names: Names;
  /** By file id, in line and column order. A file's list stays the same object for as long as it holds. */
  problems: ReadonlyMap<string, readonly LintProblem[]>;
}

interface WalkedFile {
  script: Script;
  scope: Scope;
  sections: readonly WalkedSection[];
}

interface CheckedFile {
  /** Everything that its findings were made from. */
  inputs: readonly unknown[];
  found: readonly FileFinding[];
  /** Given when its wording holds for that project alone. */
  wordedFor: Project | undefined;
  problems: readonly LintProblem[];
}

type Shared = Pick<FileContext, 'project' | 'names' | 'cast' | 'renamedCues'>;

interface Settings extends Pick<FileContext, 'names' | 'cast'> {
  /** As JSON. */
  globals: string;
}

/**
 * Lints one project again and again, and keeps every result that outlasts a lint. Each is kept with what it was made
 * from, so an edit costs its own section and a look over the files linked to it, and cannot change any other result.
 */
export class Linter {
  private readonly reader = new ProjectReader();
  private readonly expressions: WalkedExpressions = new WeakMap();
  private readonly sections = new WeakMap<Section, WalkedSection>();
  private readonly walked = new Map<string, WalkedFile>();
  private readonly checked = new Map<string, CheckedFile>();
  private readonly censuses = SURVEYS.map((_, index) => new Census(index));
  private settings: Settings | undefined;

  /** The problems in file, line and column order. */
  lint(input: LintInput): LintProblem[] {
    return [...withoutPauses(this.run(input)).problems.values()].flat();
  }

  /** The first part of `run`, for a caller that works out `renamedCues` from it. */
  read({ files, addonVersion, game }: LintInput): Pausing<Project> {
    return this.reader.read(files, addonVersion, game?.dialogueUids);
  }

  /** It can be dropped at any pause, and what it finished is kept. It must not be taken up again once another has begun. */
  *run(input: LintInput): Pausing<LintResult> {
    const project = yield* this.read(input);
    const { names, cast } = this.settle(input);
    for (const id of this.walked.keys()) if (!project.script(id) && this.walked.delete(id)) this.checked.delete(id);
    for (const script of project.scripts) {
      const context = contextOf(script, project, names);
      const known = this.walked.get(script.id);
      if (known?.script !== script || known.scope !== context.scope) yield* this.walk(script, context);
    }
    const verdicts: Verdicts[] = [];
    for (const [index, census] of this.censuses.entries()) {
      const counted = project.scripts.filter(
        ({ isSecondVersion }) => !(isSecondVersion && SURVEYS[index].isOfGameOnly),
      );
      const files = new Map(counted.map(({ id }) => [id, this.walked.get(id)!.sections]));
      verdicts.push(yield* census.survey(files, { names, cast }));
    }
    const problems = new Map<string, readonly LintProblem[]>();
    for (const script of project.scripts) {
      const linked = [script, ...project.linkedTo(script)];
      const renamedCues = input.renamedCues?.filter(({ fileId }) => linked.some(({ id }) => id === fileId)) ?? NO_ITEMS;
      const renames = renamedCues.flatMap(({ fileId, from, to }) => [fileId, from, to]);
      const inputs = [this.walked.get(script.id), cast, project.links, ...verdicts, ...linked, ...renames];
      let known = this.checked.get(script.id);
      if (known && !sameItems(known.inputs, inputs)) known = undefined;
      if (!known || (known.wordedFor ?? project) !== project)
        known = yield* this.check(script, { project, names, cast, renamedCues }, verdicts, inputs, known?.found);
      problems.set(script.id, known.problems);
    }
    return { project, names, problems };
  }

  /** Callers make their lists anew, so those that read the same are taken for the ones that are known. */
  private settle({ globals, game, cast = NO_ITEMS }: LintInput): Settings {
    const known = this.settings;
    const key = JSON.stringify(globals);
    return (this.settings = {
      globals: key,
      names: known?.globals === key && known.names.game === game ? known.names : new Names(globals, game),
      cast: known && sameItems(known.cast, cast) ? known.cast : [...cast],
    });
  }

  private *walk(script: Script, { version, names, scope }: CodeContext): Pausing {
    const sections: WalkedSection[] = [];
    const tagMatches = new Map();
    for (let at = 0, characters = 0; at < script.sections.length; at++) {
      const read = script.sections[at];
      let walked = this.sections.get(read);
      if (walked?.context.scope !== scope) {
        const section = walked?.context.section ?? (yield* recoverSection(read, tagMatches));
        walked = yield* walkSection({ version, names, scope, section }, this.expressions);
        this.sections.set(read, walked);
        characters += read.text.length;
      }
      if (++characters > CHARACTERS_PER_PAUSE) {
        characters = 0;
        yield;
      }
      sections.push(walked);
    }
    this.walked.set(script.id, { script, scope, sections });
  }

  private *check(
    script: Script,
    shared: Shared,
    verdicts: readonly Verdicts[],
    inputs: readonly unknown[],
    kept: readonly FileFinding[] | undefined,
  ): Pausing<CheckedFile> {
    const { scope, sections: walked } = this.walked.get(script.id)!;
    const sections = walked.map(({ context }) => context.section);
    const context: FileContext = { ...shared, version: shared.project.version, scope, script, sections, walkCode };
    const found = kept ?? (yield* checkFile(context, walked, verdicts));
    const problems: LintProblem[] = [];
    let wordedFor: Project | undefined;
    for (let at = 0; at < found.length; at++) {
      problems.push(toProblem(found[at], context));
      if (found[at].rule.describesProject) wordedFor = shared.project;
      if (isPauseDue(at)) yield;
    }
    const checked = { inputs, found, wordedFor, problems };
    this.checked.set(script.id, checked);
    yield;
    return checked;
  }
}
