import { DIALOGUE_EXTENSION } from '@/lib/model/records';
import { UserError } from '@/lib/model/user-error';
import { createPacer } from '@/lib/pacer';
import type { AddonVersion } from '@/lib/script';
import type { PickedFile } from './gateway';
import { decodeText, MAX_FILE_BYTES, MEGABYTE } from './text';
import { listZip, type ZipEntry } from './zip';

export interface IncomingFile {
  name: string;
  sourcePath: string | null;
  content: string;
}

export interface Refusal {
  name: string;
  reason: string;
}

export interface ImportBatch {
  files: IncomingFile[];
  refused: Refusal[];
  /** The name of the first pick that gave a file, without its extension. */
  title: string;
  /** From the addon's `plugin.cfg`, when a zip holds it. */
  addonVersion: AddonVersion | null;
}

export type OnProgress = (done: number, total: number) => void;

const MAX_ZIP_BYTES = 100 * MEGABYTE;
const MAX_ZIP_FILES = 2000;
const MAX_ZIP_TEXT_BYTES = 50 * MEGABYTE;
const TOO_LARGE = 'Larger than the limit of 2 MB for a file.';

const baseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
const withoutExtension = (name: string): string => name.slice(0, name.lastIndexOf('.'));
const hasExtension = (name: string, extension: string): boolean => name.toLowerCase().endsWith(extension);
const isMacMetadata = (path: string): boolean => /(?:^|\/)(?:__MACOSX\/|\._)/.test(path);

async function readDialogue(
  source: Omit<ZipEntry, 'path'>,
  path: string,
  sourcePath: string | null,
): Promise<IncomingFile> {
  const name = withoutExtension(baseName(path));
  if (name === '' || /\p{Cc}/u.test(name)) throw new UserError('It has no usable name. Rename it and import it again.');
  if (source.size > MAX_FILE_BYTES) throw new UserError(TOO_LARGE);
  const bytes = await source.bytes();
  if (bytes.length > MAX_FILE_BYTES) throw new UserError(TOO_LARGE);
  const content = decodeText(bytes);
  if (content === null)
    throw new UserError('Cannot read file. It is not plain UTF-8 text. Save it as UTF-8 and import it again.');
  return { name, sourcePath, content };
}

async function readAddonVersion(entries: readonly ZipEntry[]): Promise<AddonVersion | null> {
  const config = entries.find(
    ({ path, size }) => /(?:^|\/)dialogue_manager\/plugin\.cfg$/i.test(path) && size < MAX_FILE_BYTES,
  );
  const text = await config?.bytes().then(decodeText, () => null);
  const major = /^version\s*=\s*"v?(\d+)/m.exec(text ?? '')?.[1];
  if (!major) return null;
  return Number(major) >= 4 ? 4 : 3;
}

async function listDialogueZip(
  picked: PickedFile,
): Promise<{ entries: ZipEntry[]; addonVersion: AddonVersion | null }> {
  if (picked.size > MAX_ZIP_BYTES) throw new UserError('Larger than the limit of 100 MB for a zip.');
  const all = await listZip(await picked.bytes()).catch(() => {
    throw new UserError('This zip is damaged or has a password.');
  });
  const entries = all.filter(({ path }) => hasExtension(path, DIALOGUE_EXTENSION) && !isMacMetadata(path));
  const textBytes = entries.reduce((sum, { size }) => sum + (size > MAX_FILE_BYTES ? 0 : size), 0);
  if (entries.length === 0) throw new UserError('This zip holds no .dialogue files.');
  if (entries.length > MAX_ZIP_FILES) throw new UserError('Holds more than the limit of 2,000 dialogue files.');
  if (textBytes > MAX_ZIP_TEXT_BYTES) throw new UserError('Holds more than the limit of 50 MB of dialogue.');
  return { entries, addonVersion: await readAddonVersion(all) };
}

/** Reads what was picked. It stores nothing, and one bad file does not stop the others. */
export async function readImport(picks: readonly PickedFile[], onProgress?: OnProgress): Promise<ImportBatch> {
  const batch: ImportBatch = { files: [], refused: [], title: '', addonVersion: null };
  const refuse = (name: string, error: unknown): void => {
    batch.refused.push({
      name,
      reason: error instanceof UserError ? error.message : 'Cannot read file. It is damaged or unavailable.',
    });
  };
  const pace = createPacer();
  const take = async (name: string, file: Promise<IncomingFile>): Promise<void> => {
    await file.then(
      (read) => batch.files.push(read),
      (error: unknown) => refuse(name, error),
    );
    await pace();
  };

  for (const [position, picked] of picks.entries()) {
    if (hasExtension(picked.name, '.zip')) {
      const { entries = [], addonVersion = null } =
        (await listDialogueZip(picked).catch((error: unknown) => refuse(picked.name, error))) ?? {};
      batch.addonVersion ??= addonVersion;
      for (const [index, entry] of entries.entries()) {
        await take(entry.path, readDialogue(entry, entry.path, entry.path));
        onProgress?.(index + 1, entries.length);
      }
    } else if (hasExtension(picked.name, DIALOGUE_EXTENSION)) {
      await take(picked.name, readDialogue(picked, picked.name, null));
      onProgress?.(position + 1, picks.length);
    } else {
      refuse(picked.name, new UserError('Only .dialogue files and zips can be imported.'));
    }
    if (batch.files.length > 0) batch.title ||= withoutExtension(picked.name);
  }
  return batch;
}
