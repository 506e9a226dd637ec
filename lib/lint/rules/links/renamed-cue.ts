import { keyed, oncePer } from '@/lib/collections';
import type { FileNode, Project, Reference, Script } from '@/lib/project';
import { isCueName, nameSpan } from '@/lib/script';
import { replacement } from '@/lib/text/edits';
import { countOf } from '@/lib/text/words';
import { asGuess, editFix, lineFix } from '../../fixes';
import type { RenamedCue } from '../../problem';
import type { DraftFix, Rule } from '../../rule';
import { fileNameIn, quote } from '../../wording';

/** The renamed cue, if it is in this file, and a jump to its new name would reach it. */
export const cueOf = ({ fileId, to }: RenamedCue, { id, cues, repeatedCues }: Script): FileNode | undefined =>
  fileId === id && isCueName(to) && !repeatedCues.some(({ line }) => line.name === to) ? cues.get(to) : undefined;

export const theseJumps = (jumps: readonly Reference[]): string =>
  ['this jump', 'both jumps'][jumps.length - 1] ?? `all ${countOf(jumps.length, 'jump')}`;

/** Each jump keeps its alias. */
export const pointingFix = (
  jumps: readonly Reference[],
  lost: string,
  name: string,
  these = theseJumps(jumps),
): DraftFix =>
  editFix(
    `Point ${these} at ${quote(name)}`,
    jumps.map(({ script, jump: { offset, line } }) => {
      const end = offset + line.jump!.end;
      return { fileId: script.id, ...replacement({ start: end - lost.length, end }, name) };
    }),
  );

/** Points every jump to a cue's old name, in any file, at its new one. All their problems share it. */
export const followFixIn = oncePer((project: Project) =>
  keyed((follows: RenamedCue): DraftFix => {
    const jumps = project.referencesInto(project.script(follows.fileId)!).get(follows.from)!;
    return { ...pointingFix(jumps, follows.from, follows.to, jumps.length > 1 ? undefined : 'the jump'), follows };
  }),
);

/** The file itself still compiles, so nothing else in it would say that another has broken. */
export const renamedCue: Rule<{ rename: RenamedCue; paths: readonly string[] }> = {
  check: 'renamed-cue',
  code: 'unknown_jump',
  *onFile({ renamedCues, project, script }) {
    for (const rename of renamedCues) {
      const where = cueOf(rename, script);
      if (!where) continue;
      const jumps = (yield* project.referencesInto.pausing(script)).get(rename.from) ?? [];
      const paths = [...new Set(jumps.map((jump) => jump.script))].flatMap((from) =>
        from === script ? [] : from.path,
      );
      if (paths.length > 0) yield { where, span: nameSpan(where.line), rename, paths };
    }
  },
  subject: ({ rename }) => rename.from,
  describe({ where, span, rename, paths }, { project }) {
    const files = paths.length > 1 ? `${paths.length} other files still jump` : `${fileNameIn(paths[0])} still jumps`;
    return {
      message: `${files} to ${quote(rename.from)}, this cue's old name.`,
      fixes: [
        followFixIn(project)(rename),
        asGuess(lineFix(where, `Change back to ${quote(rename.from)}`, replacement(span, rename.from))),
      ],
    };
  },
};
