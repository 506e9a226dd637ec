import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { BINARY, createChild, downloaded, listByName, nameInUri, overwrite, type Listing } from './device-files';
import { PermissionRevoked, type FileGateway, type FolderLink } from './gateway';
import { segmentsOf } from './paths';
import { encodeText } from './text';
import { buildZip } from './zip';

async function share(name: string, bytes: Uint8Array, mimeType: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = folder.createFile(name, BINARY);
  copy.write(bytes);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
}

/** A revoked folder raises no error of its own: it seems not to exist. */
function rootAt(uri: string): Directory {
  const root = new Directory(uri);
  if (!root.exists) throw new PermissionRevoked();
  return root;
}

export function createDeviceGateway(): FileGateway {
  const pickedThisLaunch = new Set<string>();
  /** On Android, a listing is the only way from a name to a file. */
  const listings = new Map<string, Listing>();

  async function pickFolder(startAt?: string): Promise<FolderLink | null> {
    try {
      const { uri } = await Directory.pickDirectoryAsync(startAt);
      pickedThisLaunch.add(uri);
      return { uri, name: nameInUri(uri) };
    } catch (error) {
      // ERR_PICKER_CANCELLED on Android, ERR_FILE_PICKING_CANCELLED on iOS.
      if (String((error as { code?: string }).code).endsWith('_CANCELLED')) return null;
      throw error;
    }
  }

  async function relist(directory: Directory): Promise<Listing> {
    const listing = await listByName(directory);
    listings.set(directory.uri, listing);
    return listing;
  }

  async function entryAt(uri: string, path: string, isCreating = false): Promise<File | Directory | undefined> {
    const segments = segmentsOf(path);
    let entry: File | Directory | undefined = rootAt(uri);
    for (const [index, name] of segments.entries()) {
      if (!(entry instanceof Directory)) return undefined;
      const listing: Listing = listings.get(entry.uri) ?? (await relist(entry));
      const kind = index === segments.length - 1 ? 'file' : 'folder';
      if (isCreating && !listing.get(name)?.exists) listing.set(name, createChild(entry, name, kind));
      entry = listing.get(name);
    }
    return entry;
  }

  async function fileAt(uri: string, path: string): Promise<File | null> {
    const entry = await entryAt(uri, path);
    return entry instanceof File && entry.exists ? entry : null;
  }

  return {
    async pickImport() {
      // On Android the copy lands in a cache that Expo Go keeps from its projects, while the original can be read.
      const copyToCacheDirectory = Platform.OS !== 'android';
      const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory });
      return (assets ?? []).map(({ name, size, uri }) => ({
        name,
        size: size ?? 0,
        bytes: () => new File(uri).bytes(),
      }));
    },
    shareFile: (name, text) => share(name, encodeText(text), BINARY),
    shareZip: async (name, files) => share(name, await buildZip(files), 'application/zip'),
    linkFolder: () => pickFolder(),
    async openFolder(link) {
      listings.clear();
      if (Platform.OS === 'ios' && !pickedThisLaunch.has(link.uri)) return pickFolder(link.uri);
      // Release 1.1 could link a folder whose ids hold no names.
      nameInUri(rootAt(link.uri).uri);
      return link;
    },
    async listFolder(uri, path) {
      const directory = await entryAt(uri, path);
      if (!(directory instanceof Directory)) throw new Error('The folder has gone.');
      return [...(await relist(directory))].map(([name, entry]) => ({ name, isFolder: entry instanceof Directory }));
    },
    async findInFolder(uri, path) {
      const file = await fileAt(uri, path);
      return file && { size: file.size, bytes: async () => downloaded(file).bytes() };
    },
    async writeToFolder(uri, path, bytes) {
      const file = await entryAt(uri, path, true);
      if (!(file instanceof File)) throw new Error('A file and a folder have the same name.');
      overwrite(downloaded(file), bytes);
    },
    async removeFromFolder(uri, path) {
      const file = await fileAt(uri, path);
      if (file) downloaded(file).delete();
    },
  };
}
