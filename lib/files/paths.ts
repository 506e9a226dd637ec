import { DIALOGUE_EXTENSION, type Alignment } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';

// Paths are relative and use "/"; the top folder is ''. They match as `fileNameKey` has it: in any case, NFC or NFD.

export const baseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export const folderOf = (path: string): string => path.slice(0, Math.max(0, path.lastIndexOf('/')));

/** The folders that hold it, the nearest first, without the top. */
export const foldersAbove = (path: string): string[] =>
  path.includes('/') ? [folderOf(path), ...foldersAbove(folderOf(path))] : [];

export const segmentsOf = (path: string): string[] => (path === '' ? [] : path.split('/'));

export const joinPath = (folder: string, rest: string): string =>
  folder && rest ? `${folder}/${rest}` : folder || rest;

export const hasExtension = (name: string, extension: string): boolean => name.toLowerCase().endsWith(extension);

export const isDialogue = (path: string): boolean => hasExtension(path, DIALOGUE_EXTENSION);

export const withoutExtension = (name: string): string => name.slice(0, name.lastIndexOf('.'));

export const sameName = (a: string, b: string): boolean => a === b || fileNameKey(a) === fileNameKey(b);

/** The same for namesakes, whatever their folders. */
export const nameKey = (path: string): string => fileNameKey(baseName(path));

/** Godot passes over a folder that holds a file of this name. */
export const IGNORE_MARK = '.gdignore';

/** Godot does not look at hidden files either: `.godot`, `.git`, a sync tool's old versions, macOS's metadata. */
export const isHidden = (name: string): boolean =>
  (name.startsWith('.') && name !== IGNORE_MARK) || name === '__MACOSX';

/** The path as seen from `folder`. Null when it lies outside. */
export function within(folder: string, path: string): string | null {
  if (folder === '') return path;
  const depth = segmentsOf(folder).length;
  const segments = segmentsOf(path);
  return sameName(segments.slice(0, depth).join('/'), folder) ? segments.slice(depth).join('/') : null;
}

export const isWithin = (folder: string, path: string): boolean => within(folder, path) !== null;

function moved(path: string, from: string, to: string): string | null {
  const rest = within(from, path);
  return rest === null ? null : joinPath(to, rest);
}

export const toSource = ({ inProject, inSource }: Alignment, path: string): string | null =>
  moved(path, inProject, inSource);

export const toProject = ({ inProject, inSource }: Alignment, path: string): string | null =>
  moved(path, inSource, inProject);
