import { groupBy, lazily } from '@/lib/collections';
import { across, inFile, speakersOf, type Script } from '@/lib/project';
import { labelsOf, type Line } from '@/lib/script';
import { standing, type Evidence, type Guess } from '@/lib/slips';
import { sliceOf } from '@/lib/text/edits';
import type { Analysis, FileContext, Found } from '../analysis';
import { analysisOf } from '../section';
import { isKnownName } from './known-names';
import type { Suspect } from './neighbours';
import { speakerSuspects, type PlacedSuspect } from './speakers';

type SlipCheck =
  | 'misread-start'
  | 'unfinished-line'
  | 'misread-speaker'
  | 'misread-arrow'
  | 'misread-tag'
  | 'prose-as-code'
  | 'refused-prose';

/** `guesses` are those that stand, likeliest first. */
export type SlipFinding = {
  [Check in SlipCheck]: Found<Check, { guesses: readonly Guess[] }>;
}[SlipCheck];

/** With more lines than this that start the same way, it is the writer's style. */
const MAX_RARE = 3;
const TAG_START = /\[[^[\]\n]{1,3}/g;

const isFrame = ({ marker }: Guess): boolean => marker[0] === '[' || marker[0] === '{';

function checkFor(guess: Guess, refused: boolean): SlipCheck {
  const { syntax, likeness } = guess;
  if (syntax === 'prose') return refused ? 'refused-prose' : 'prose-as-code';
  if (syntax === 'speaker') return 'misread-speaker';
  if (syntax === 'inline-jump') return 'misread-arrow';
  if (likeness === 'begun' || likeness === 'unfinished') return 'unfinished-line';
  return isFrame(guess) ? 'misread-tag' : 'misread-start';
}

function weigher(
  script: Script,
  { project, scope, surveys }: FileContext,
): (suspect: Suspect, evidence: Evidence, guess: Guess) => boolean {
  const openings = lazily(() =>
    groupBy(
      script.parts.flatMap(({ section }) => section.nodes.filter(({ line }) => line.kind === 'speech')),
      ({ line }) => line.text[line.head],
    ),
  );
  const isMissing = (target: string): boolean => project.resolveJump(script, target).kind === 'missing';
  const targets = lazily(() => new Set(across(script, ({ jumps }) => jumps).map(({ line }) => line.jump!.target)));
  const hasIds = lazily(() => script.parts.some(({ section }) => section.ids.length > 0));
  const labels = lazily(
    () =>
      new Set(
        across(script, ({ tagged }) => tagged).flatMap(({ line }) =>
          labelsOf(line).map((label) => label.split('=')[0]),
        ),
      ),
  );
  const tagStarts = lazily(() => groupBy(script.content.match(TAG_START) ?? [], (start) => start));
  const isRare = (line: Line, guess: Guess): boolean => {
    const written = sliceOf(line.text, guess.span);
    if (isFrame(guess)) return !tagStarts().get(written.match(TAG_START)?.[0] ?? '')?.[MAX_RARE];
    return written.trim() === '' || !openings().get(line.text[line.head])?.[MAX_RARE];
  };
  return ({ node: { line }, shown }: Suspect, evidence: Evidence, guess: Guess): boolean => {
    const { name } = guess;
    switch (evidence) {
      case 'known-name':
        return name !== '' && isKnownName(name, script, scope);
      case 'known-cue':
        return !isMissing(name);
      case 'wanted-cue':
        return isMissing(name) && targets().has(name);
      case 'known-speaker':
        return speakersOf(script).has(name) || surveys.cast.includes(name);
      case 'other-ids':
        return hasIds();
      case 'known-label':
        return labels().has(name);
      case 'rare':
        return shown.rare ?? isRare(line, guess);
      default:
        return shown[evidence] === true;
    }
  };
}

function suspectsIn(script: Script): PlacedSuspect[] {
  const suspects: PlacedSuspect[] = [];
  for (const part of script.parts) {
    const own = analysisOf(part.section).suspects;
    for (let index = 0; index < own.length; index++) suspects.push({ ...own[index], part });
  }
  return suspects;
}

/** Lines that the game reads otherwise than their neighbours and their file show them to be meant. */
export const slipAnalysis: Analysis<SlipFinding> = {
  file(script, report, context) {
    const holds = weigher(script, context);
    const reported = new Set<number>();
    for (const suspect of [...suspectsIn(script), ...speakerSuspects(script, context)]) {
      const { part, node } = suspect;
      const where = inFile(part, node);
      const guesses = standing(suspect.guesses, (evidence, guess) => holds(suspect, evidence, guess));
      if (guesses.length === 0 || reported.has(where.index)) continue;
      reported.add(where.index);
      const [best] = guesses;
      const isRefusedCode = best.syntax === 'prose' && !node.ignored && node.line.code.length > 0;
      const refused = isRefusedCode || analysisOf(part.section).misread.get(node.index)?.refused === true;
      const meant = { kind: best.meant.kind, name: best.syntax === 'cue' ? best.name : best.meant.name };
      const span = best.span.end > best.span.start ? best.span : node.line;
      report({ check: checkFor(best, refused), where, span, refused, meant, guesses });
    }
  },
};
