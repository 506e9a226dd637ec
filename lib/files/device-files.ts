import { Directory, File, FileMode } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { createPacer } from '@/lib/pacer';
import { sameName } from './paths';

export type Listing = Map<string, File | Directory>;

/** With a text type, Android appends ".txt" to the name. */
export const BINARY = 'application/octet-stream';

const isAndroidStorage = (uri: string): boolean => uri.startsWith('content://com.android.externalstorage.');

/** Android's own storage ends a URI with the whole path, as in "primary:Game/a.dialogue". Other providers use ids. */
export function nameInUri(uri: string): string | null {
  const last = decodeURIComponent(uri.replace(/\/$/, '').split('/').pop()!);
  if (!uri.startsWith('content:')) return last;
  return isAndroidStorage(uri) ? last.replace(/^.*\/|^[^:]*:(?=.)/, '') : null;
}

/** `Directory.list` holds the screen while it asks the provider about every entry in turn. */
async function listAndroidStorage(directory: Directory): Promise<(File | Directory)[]> {
  const pace = createPacer();
  const entries: (File | Directory)[] = [];
  for (const uri of await StorageAccessFramework.readDirectoryAsync(directory.uri)) {
    const folder = new Directory(uri);
    entries.push(folder.exists ? folder : new File(uri));
    await pace();
  }
  return entries;
}

export async function listByName(directory: Directory): Promise<Listing> {
  const entries = isAndroidStorage(directory.uri) ? await listAndroidStorage(directory) : directory.list();
  // Only `info` gives display names. It also measures the whole tree, so it is kept for where it is needed.
  const names = nameInUri(directory.uri) === null ? directory.info().files : entries.map(({ uri }) => nameInUri(uri)!);
  if (names?.length !== entries.length) throw new Error('The folder changed while it was listed.');
  return new Map(entries.map((entry, index) => [names[index], entry]));
}

/** Android answers a taken name with "name (1)", and replaces characters that the disk cannot hold. */
export function createChild(directory: Directory, name: string, kind: 'file' | 'folder'): File | Directory {
  const child = kind === 'file' ? directory.createFile(name, BINARY) : directory.createDirectory(name);
  if (sameName(nameInUri(child.uri) ?? name, name)) return child;
  child.delete();
  throw new Error('It was created under another name.');
}

/**
 * From Android 10, `write` keeps the tail of a longer text. A handle can cut that off but cannot be trusted to write,
 * as it drops its file descriptor. Writing comes first, so that a file that refuses it has not been emptied.
 */
function overwriteInPlace(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size <= bytes.length) return;
  file.open(FileMode.Truncate).close();
  file.write(bytes);
}

/** iOS empties a file before it writes, so the text goes to a neighbour, which then takes the file's place. */
function overwriteByMoving(file: File, bytes: Uint8Array): void {
  const neighbour = new File(file.parentDirectory, `.${file.name}.new`);
  try {
    neighbour.write(bytes);
    neighbour.moveSync(file, { overwrite: true });
  } catch (error) {
    if (neighbour.exists) neighbour.delete();
    throw error;
  }
}

export const overwrite = (file: File, bytes: Uint8Array): void =>
  Platform.OS === 'ios' ? overwriteByMoving(file, bytes) : overwriteInPlace(file, bytes);
