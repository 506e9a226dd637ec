import type { Game } from '@/lib/game';
import type { AddonVersion } from '@/lib/script';
import { refusalOf, type Refusal } from './read-script';
import type { Source } from './source';
import { decodeText, MEGABYTE } from './text';

/** `unread` are the files that the game was learnt without. */
export type GameReading = { game: Game; unread: string[] } | { refusal: Refusal };

/** Scenes with meshes or tile maps in them can be far larger than any script. */
const MAX_GAME_FILE_BYTES = 8 * MEGABYTE;

/** Null for a file that is too large, damaged or not UTF-8. */
async function textAt(source: Source, path: string): Promise<string | null> {
  try {
    const file = await source.open(path);
    return file.size > MAX_GAME_FILE_BYTES ? null : decodeText(await file.bytes());
  } catch (error) {
    refusalOf(path, error);
    return null;
  }
}

/** From the addon's `plugin.cfg`, when the source holds it. */
export async function readAddonVersion(source: Source): Promise<AddonVersion | null> {
  const config = source.paths.find((path) => /(?:^|\/)dialogue_manager\/plugin\.cfg$/i.test(path));
  const major = /^version\s*=\s*"v?(\d+)/m.exec((config && (await textAt(source, config))) ?? '')?.[1];
  if (!major) return null;
  return Number(major) >= 4 ? 4 : 3;
}
