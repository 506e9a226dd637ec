import { groupBy, NO_ITEMS, oncePer } from '@/lib/collections';
import { startsOf, type Start } from '@/lib/game';
import { lineAt, type FileNode } from '@/lib/project';
import { isCueName, nameSpan } from '@/lib/script';
import { replacement, shiftedSpan } from '@/lib/text/edits';
import { isClearLead, isSurelySlip, NameIndex } from '@/lib/text/nearness';
import { countOf } from '@/lib/text/words';
import { asGuess, editFix } from '../../fixes';
import type { DraftFix, FileContext, FindingStream, Rule } from '../../rule';
import { fileNameIn, quote } from '../../wording';
import { createFix } from './unknown-cue';

interface Facts {
  cue: string;
  starts: readonly Start[];
  /** The cue that may once have had the name, and whether it surely did. */
  heir?: FileNode;
  isSure: boolean;
}

const byCue = oncePer((starts: readonly Start[]) => groupBy(starts, ({ cue }) => cue));

const startedIn = ({ names, script }: FileContext): ReadonlyMap<string | null, Start[]> =>
  byCue(startsOf(names.game, script.path));

/** Giving one of the others a new name would break another start. */
const unstartedCues = (context: FileContext): string[] =>
  [...context.script.cues.keys()].filter((name) => !startedIn(context).has(name));

function* findings(missing: readonly string[], context: FileContext): FindingStream<Facts> {
  const { script, renamedCues } = context;
  const started = startedIn(context);
  const index = yield* NameIndex.of(unstartedCues(context));
  const top = { line: lineAt(script, 1), index: 0, offset: 0 };
  for (const cue of missing) {
    const renamed = renamedCues.findLast(
      ({ fileId, from, to }) => fileId === script.id && from === cue && script.cues.has(to) && !started.has(to),
    );
    const near = index.near(cue);
    const heir = script.cues.get(renamed?.to ?? near[0]?.name);
    const isSure = renamed !== undefined || (isClearLead(near) && isSurelySlip(near[0].name, cue));
    const span = heir ? nameSpan(heir.line) : { start: 0, end: top.line.text.length };
    yield { where: heir ?? top, span, cue, starts: started.get(cue)!, heir, isSure };
    yield;
  }
}

/** The jumps to it follow. */
function renameFix(name: string, cue: string, { project, script }: FileContext): DraftFix {
  const { line, offset } = script.cues.get(name)!;
  const jumps = (project.referencesInto(script).get(name) ?? []).map(({ script: { id }, jump }) => {
    const end = jump.offset + jump.line.jump!.end;
    return { fileId: id, ...replacement({ start: end - name.length, end }, cue) };
  });
  const own = { fileId: script.id, ...replacement(shiftedSpan(nameSpan(line), offset), cue) };
  return editFix(`Rename "${name}" to "${cue}"`, [own, ...jumps]);
}

export const startedCue: Rule<Facts> = {
  check: 'started-cue',
  code: 'unknown_jump',
  onFile(context) {
    const { script, names } = context;
    if (startsOf(names.game, script.path) === NO_ITEMS || script.isSecondVersion) return undefined;
    const missing = [...startedIn(context).keys()].filter((cue): cue is string => !!cue && !script.cues.has(cue));
    return missing.length > 0 && findings(missing, context);
  },
  subject: ({ cue }) => cue,
  describe({ cue, starts, heir, isSure }, context) {
    const { project, script } = context;
    const others = starts.length > 1 ? ` and ${countOf(starts.length - 1, 'other file')}` : '';
    const message = `The game asks for the cue ${quote(cue)} in ${fileNameIn(starts[0].from)}${others}, and will stop without it.`;
    if (!isCueName(cue)) return { message, fixes: [] };
    const candidates = unstartedCues(context);
    const unreached = candidates.filter((name) => !project.referencesInto(script).has(name));
    const likely = heir?.line.name ?? [unreached, candidates].find((names) => names.length === 1)?.[0];
    const guess = (name: string): DraftFix => asGuess(renameFix(name, cue, context));
    const renames = likely === undefined ? [] : [isSure ? renameFix(likely, cue, context) : guess(likely)];
    const choices = {
      title: `Give another cue the name ${quote(cue)}`,
      fixes: () => [...new Set([...unreached, ...candidates])].map(guess),
    };
    return {
      message,
      fixes: [...renames, asGuess(createFix(script, cue, script))],
      choices: candidates.length > renames.length ? choices : undefined,
    };
  },
};
