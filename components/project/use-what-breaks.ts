import { startsOf } from '@/lib/game';
import { pathOf, type FileSummary } from '@/lib/model/records';
import { countOf } from '@/lib/text/words';
import { useWorkspace } from '@/store/workspace-store';

const NAMED_STARTERS = 2;

/** What a writer should know before a file that the game starts leaves its place. Empty for any other file. */
export function useWhatBreaks(file: FileSummary | undefined): string {
  const game = useWorkspace(({ analysis }) => analysis?.names.game);
  if (!file) return '';
  const starts = startsOf(game, pathOf(file));
  const starters = [...new Set(starts.map(({ from }) => from))];
  if (starters.length === 0) return '';
  const more = starters.length - NAMED_STARTERS;
  const named = starters.slice(0, NAMED_STARTERS).join(more > 0 ? ', ' : ' and ');
  const all = more > 0 ? `${named} and ${countOf(more, 'more file')}` : named;
  return `The game starts it from ${all}, which will fail once ${pathOf(file)} is deleted there.`;
}
