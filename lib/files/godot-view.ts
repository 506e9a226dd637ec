import { keyed } from '@/lib/collections';
import { filterPaced, type Job } from './job';
import { baseName, folderOf, IGNORE_MARK } from './paths';

export const GAME_SETTINGS = 'project.godot';

/** Which of a tree's folders Godot reads. It passes over one that is marked, or that holds a game of its own. */
export class GodotView {
  /** The folders that hold a `project.godot`. */
  private readonly roots: ReadonlySet<string>;
  /** The roots, outermost first, without those in marked folders unless there is no other. */
  private readonly games: string[];
  private readonly marked: ReadonlySet<string>;

  private constructor(signs: readonly string[]) {
    const holding = (name: string): string[] => signs.filter((path) => baseName(path) === name).map(folderOf);
    const roots = holding(GAME_SETTINGS).sort((a, b) => a.length - b.length);
    this.roots = new Set(roots);
    this.marked = new Set(holding(IGNORE_MARK));
    const unmarked = roots.filter((root) => !this.isMarked(root));
    this.games = unmarked.length > 0 ? unmarked : roots;
  }

  static async of(paths: readonly string[], job: Job): Promise<GodotView> {
    const isSign = (path: string): boolean => path.endsWith(GAME_SETTINGS) || path.endsWith(IGNORE_MARK);
    return new GodotView(await filterPaced(job, paths, isSign));
  }

  /** The nearest folder at or above this one that is marked or a game's root, or else the top. */
  readonly borderAbove: (folder: string) => string = keyed((folder) =>
    folder === '' || this.roots.has(folder) || this.marked.has(folder) ? folder : this.borderAbove(folderOf(folder)),
  );

  /** The games that lie in no other. */
  get outermostGames(): string[] {
    return this.games.filter((root) => root === '' || this.gameAround(folderOf(root)) === undefined);
  }

  gamesHolding(paths: readonly string[]): string[] {
    const holders = new Set(paths.map((path) => this.borderAbove(folderOf(path))));
    return this.games.filter((root) => holders.has(root));
  }

  /** The innermost game that holds the folder. */
  gameAround(folder: string): string | undefined {
    if (this.roots.has(folder)) return folder;
    return folder === '' ? undefined : this.gameAround(folderOf(folder));
  }

  private isMarked(folder: string): boolean {
    return folder !== '' && (this.marked.has(folder) || this.isMarked(folderOf(folder)));
  }
}
