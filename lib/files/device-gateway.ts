import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileNameKey } from '@/lib/model/validation';
import { PermissionRevoked, type FileGateway, type FolderLink } from './gateway';
import { encodeText } from './text';
import { buildZip } from './zip';

type Listing = Map<string, File | Directory>;

/** With a text type, Android appends ".txt" to the name. */
const BINARY = 'application/octet-stream';

/** Android's own storage ends a URI with the whole path, as in "primary:Game/a.dialogue". */
function nameInUri(uri: string): string {
  const last = decodeURIComponent(uri.replace(/\/$/, '').split('/').pop()!);
  return uri.startsWith('content:') ? last.replace(/^.*\/|^[^:]*:(?=.)/, '') : last;
}

/** Other Android providers use ids that say nothing of the name. */
const isOpaque = (uri: string): boolean =>
  uri.startsWith('content:') && !uri.startsWith('content://com.android.externalstorage.');

function listByName(directory: Directory): Listing {
  const entries = directory.list();
  // Only `info` gives display names. It also measures the whole tree, so it is kept for where it is needed.
  const names = isOpaque(directory.uri) ? directory.info().files : entries.map((entry) => nameInUri(entry.uri));
  if (names?.length !== entries.length) throw new Error('The folder changed while it was listed.');
  return new Map(entries.map((entry, index) => [names[index], entry]));
}

/** Shared storage ignores letter case, so a name that differs only by it is the same file. */
const entryIn = (listing: Listing, name: string): File | Directory | undefined =>
  listing.get(name) ?? [...listing].find(([other]) => fileNameKey(other) === fileNameKey(name))?.[1];

async function share(name: string, bytes: Uint8Array, mimeType: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = folder.createFile(name, BINARY);
  copy.write(bytes);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
}

export function createDeviceGateway(): FileGateway {
  const pickedThisLaunch = new Set<string>();
  const listings = new Map<string, Listing>();

  async function pickFolder(startAt?: string): Promise<FolderLink | null> {
    try {
      const { uri } = await Directory.pickDirectoryAsync(startAt);
      pickedThisLaunch.add(uri);
      return { uri, name: isOpaque(uri) ? 'Linked folder' : nameInUri(uri) };
    } catch (error) {
      // ERR_PICKER_CANCELLED on Android, ERR_FILE_PICKING_CANCELLED on iOS.
      if (String((error as { code?: string }).code).endsWith('_CANCELLED')) return null;
      throw error;
    }
  }

  /** A revoked folder raises no error of its own: it seems not to exist. */
  function rootAt(uri: string): Directory {
    const root = new Directory(uri);
    if (!root.exists) throw new PermissionRevoked();
    return root;
  }

  function locate(uri: string, path: string): { directory: Directory; listing: Listing; name: string } | null {
    const listed = (directory: Directory): Listing => {
      if (!listings.has(directory.uri)) listings.set(directory.uri, listByName(directory));
      return listings.get(directory.uri)!;
    };
    const segments = path.split('/');
    const name = segments.pop()!;
    let directory = rootAt(uri);
    for (const segment of segments) {
      const child = entryIn(listed(directory), segment);
      if (!(child instanceof Directory)) return null;
      directory = child;
    }
    return { directory, listing: listed(directory), name };
  }

  return {
    async pickImport() {
      const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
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
      rootAt(link.uri);
      return link;
    },
    async readFromFolder(uri, path) {
      const place = locate(uri, path);
      const entry = place && entryIn(place.listing, place.name);
      return entry instanceof File ? entry.bytes() : null;
    },
    async writeToFolder(uri, path, text) {
      const place = locate(uri, path);
      if (!place) throw new Error('The folder has gone.');
      // Creating a file that exists would make "name (1)".
      const file = entryIn(place.listing, place.name) ?? place.directory.createFile(place.name, BINARY);
      if (!(file instanceof File)) throw new Error('A folder has this name.');
      place.listing.set(place.name, file);
      // `File.write` keeps the tail of a longer text on Android 10 and later.
      const handle = file.open(FileMode.Truncate);
      try {
        handle.writeBytes(encodeText(text));
      } finally {
        handle.close();
      }
    },
  };
}
