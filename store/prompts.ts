import type { FolderLink } from '@/lib/files/gateway';
import type { Progress } from '@/lib/files/job';
import type { ConfirmWrites } from '@/lib/files/save';
import type { AskPlaces } from '@/lib/files/save-places';
import type { UpdateQuestions } from '@/lib/files/apply-import';
import type { AskWhichGame } from '@/lib/files/source';
import type { UndoQuestion } from '@/lib/files/undo-import';
import type { AddonVersion } from '@/lib/script';

/** All that an import, an update or a save says to the writer while it runs. A dismissed question cancels the job. */
export interface Prompts extends Progress, UpdateQuestions {
  version(): Promise<AddonVersion | undefined>;
  /** The picker gave another folder than the linked one. True links that instead. */
  otherFolder(linked: FolderLink, picked: FolderLink): Promise<true | undefined>;
  whichGame: AskWhichGame;
  /** True goes ahead. */
  undo(question: UndoQuestion): Promise<true | undefined>;
  /** Gives, for each of these files, whether it goes into the zip. */
  secondVersions(names: readonly string[]): Promise<readonly boolean[] | undefined>;
  /** Every path starts with the folder `top`, as `example` does. Gives that, or '' to have the zip hold it too. */
  zipStart(top: string, example: string): Promise<string | undefined>;
  places: AskPlaces;
  writes: ConfirmWrites;
}
