import { Directory, File, FileMode } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { UserError } from '@/lib/model/user-error';
import { createPacer } from '@/lib/pacer';
import { sameName } from './paths';

export type Listing = Map<string, File | Directory>;

/** With a text type, Android appends ".txt" to the name. */
export const BINARY = 'application/octet-stream';

const isAndroidStorage = (uri: string): boolean => uri.startsWith('content://com.android.externalstorage.');

/** iOS 16 and earlier list this in place of a file that is only in the cloud. */
const CLOUD_PLACEHOLDER = /^\.(.+)\.icloud$/;

/**
 * An Android provider's id may be a path: "primary:Game/a.dialogue" in the phone's own storage, or "raw:/storage/…"
 * in Downloads. Otherwise only `Directory.info` gives names, and it holds the screen while it measures the whole tree.
 */
export function nameInUri(uri: string): string {
  const last = decodeURIComponent(uri.replace(/\/$/, '').split('/').pop()!);
  if (!uri.startsWith('content:')) return last;
  if (isAndroidStorage(uri) || /^(?:raw:)?\//.test(last)) return last.replace(/^.*\/|^[^:]*:(?=.)/, '');
  throw new UserError(
    "A folder that is picked this way cannot be read. Pick it again, starting from the phone's own storage in the picker's menu. A folder in the cloud must first be synced to the phone.",
  );
}

const isPlaceholder = ({ uri }: File | Directory): boolean => CLOUD_PLACEHOLDER.test(nameInUri(uri));

/** A placeholder must be neither read as the file nor replaced. */
export function downloaded(file: File): File {
  if (!isPlaceholder(file)) return file;
  throw new UserError('It has not been downloaded from the cloud. Download it in the Files app, and try again.');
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

/** A placeholder is listed under its file's name, unless the file has come too. */
export async function listByName(directory: Directory): Promise<Listing> {
  const listing: Listing = new Map();
  for (const entry of isAndroidStorage(directory.uri) ? await listAndroidStorage(directory) : directory.list()) {
    const name = nameInUri(entry.uri).replace(CLOUD_PLACEHOLDER, '$1');
    if (!listing.has(name) || !isPlaceholder(entry)) listing.set(name, entry);
  }
  return listing;
}

/** Android answers a taken name with "name (1)", and replaces characters that the disk cannot hold. */
export function createChild(directory: Directory, name: string, kind: 'file' | 'folder'): File | Directory {
  const child = kind === 'file' ? directory.createFile(name, BINARY) : directory.createDirectory(name);
  if (sameName(nameInUri(child.uri), name)) return child;
  child.delete();
  throw new Error('It was created under another name.');
}

/**
 * From Android 10, `write` keeps the tail of a longer text. A handle can cut that off but cannot be trusted to write:
 * in Expo Go, which lacks our patch, it drops its file descriptor. Writing comes first, so that a file that
 * refuses it has not been emptied.
 */
function overwriteInPlace(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size <= bytes.length) return;
  file.open(FileMode.Truncate).close();
  file.write(bytes);
}

/** iOS empties a file before it writes, so the text goes to a neighbour, which then takes the file's place. */
function overwriteByMoving(file: File, bytes: Uint8Array): void {
  // `parentDirectory` and `name` would leave "[" and "]" raw, and iOS would then encode the whole URI a second time.
  const neighbour = new File(file.uri.replace(/[^/]+$/, '.$&.new'));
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
