import { groupBy } from '@/lib/collections';
import { fileNameKey } from '@/lib/model/validation';
import { orCancel } from './job';
import type { FolderTree } from './linked-folder';
import { folderOf, hasExtension, isWithin, joinPath, nameKey } from './paths';

/** A file that has no place in the folder, and where it is proposed to go. */
export interface Homeless {
  /** In the game. */
  name: string;
  /** What the writer knows it as. */
  label: string;
  /** Null leaves it out. */
  folder: string | null;
  /** The folders that hold a file of its name which is none of the project's. */
  namesakes: string[];
  isSecondVersion: boolean;
}

export interface PlaceQuestion {
  files: Homeless[];
  folders: string[];
  /** The highest folder that may be chosen. */
  top: string;
  /** The one that holds most files of this kind. */
  startAt: string;
}

/** Gives a folder for each file, or null to leave it out. Undefined when the question is dismissed. */
export type AskPlaces = (question: PlaceQuestion) => Promise<readonly (string | null)[] | undefined>;

export type Placement = { path: string } | { whyLeftOut: string };

export interface Unplaced extends Pick<Homeless, 'name' | 'label' | 'isSecondVersion'> {
  /** The folders that it may have come from, going by its text. */
  origins?: readonly string[];
}

/** The part of a folder tree that the project's files can go to. */
export class Places {
  private readonly folders: string[];
  private readonly files: string[];
  private readonly unowned: Map<string, string[]>;
  private readonly owned: Set<string>;

  constructor(
    tree: FolderTree,
    private readonly top: string,
    private readonly extension: string,
    ownedPaths: readonly string[],
  ) {
    this.folders = tree.folders.filter((folder) => isWithin(top, folder));
    this.files = tree.files.filter((path) => isWithin(top, path));
    this.owned = new Set(ownedPaths.map(fileNameKey));
    this.unowned = groupBy(
      this.files.filter((path) => !this.isOwned(path)),
      nameKey,
    );
  }

  namesakesOf(name: string): string[] {
    return (this.unowned.get(fileNameKey(name)) ?? []).map(folderOf);
  }

  /** The folder that holds most files of this kind. Null when there are none. */
  get usual(): string | null {
    const alike = this.files.filter((path) => hasExtension(path, this.extension) && !/(?:^|\/)addons\//.test(path));
    return [...groupBy(alike, folderOf)].sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? null;
  }

  /** Asks where each file goes, unless there is only one folder and nothing in doubt. */
  async place(files: readonly Unplaced[], ask: AskPlaces): Promise<Placement[]> {
    const { folders, top } = this;
    const startAt = this.usual ?? top;
    const claimed = new Set(
      files.flatMap(({ name, origins = [] }) => origins.map((each) => fileNameKey(joinPath(each, name)))),
    );
    const proposals = files.map((file) => this.propose(file, startAt, claimed));
    const answers = proposals.some(({ folder }) => folders.length > 1 || folder === null)
      ? orCancel(await ask({ files: proposals, folders, top, startAt }))
      : proposals.map(({ folder }) => folder);
    return answers.map((folder, index) => {
      if (folder === null) return { whyLeftOut: 'No folder was chosen for it.' };
      const path = joinPath(folder, files[index].name);
      if (this.isOwned(path)) return { whyLeftOut: `${path} is the place of a file of this project.` };
      this.owned.add(fileNameKey(path));
      return { path };
    });
  }

  /**
   * Nothing is proposed for a second version, nor where that would mean choosing between namesakes. `claimed` are the
   * paths that other files have come from.
   */
  private propose({ origins = [], ...file }: Unplaced, usual: string, claimed: ReadonlySet<string>): Homeless {
    const { name, label, isSecondVersion } = file;
    const namesakes = this.namesakesOf(name);
    const proposal = (folder: string | null): Homeless => ({ name, label, namesakes, isSecondVersion, folder });
    const isFree = (folder: string): boolean => !claimed.has(fileNameKey(joinPath(folder, name)));
    const likely = origins.length > 0 || isSecondVersion ? origins : namesakes.filter(isFree);
    if (likely.length === 1) return proposal(likely[0]);
    return proposal(isSecondVersion || namesakes.length > 0 || this.isOwned(joinPath(usual, name)) ? null : usual);
  }

  private isOwned(path: string): boolean {
    return this.owned.has(fileNameKey(path));
  }
}
