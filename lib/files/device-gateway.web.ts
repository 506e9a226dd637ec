import { getDocumentAsync } from 'expo-document-picker';
import { UserError } from '@/lib/model/user-error';
import { PermissionRevoked, type FileGateway, type FolderEntry, type FolderLink, type Readable } from './gateway';
import { baseName, folderOf, joinPath, segmentsOf } from './paths';
import { encodeText } from './text';
import { buildZip } from './zip';

const DOWNLOAD_LIFETIME_MS = 60_000;

const isNamed = (error: unknown, ...names: string[]): boolean => names.includes((error as Error).name);

const readable = (file: File): Readable => ({
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

function download(name: string, bytes: Uint8Array<ArrayBuffer>): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

function explainRevocation(error: unknown): never {
  throw isNamed(error, 'NotAllowedError', 'SecurityError') ? new PermissionRevoked() : error;
}

/** Like iOS, a page forgets its folders when it closes. The picker opens where it was last used. */
export function createDeviceGateway(): FileGateway {
  const folders = new Map<string, FileSystemDirectoryHandle>();
  /** By `uri/path`. Finding a folder again from the top takes a round trip for each level. */
  const listed = new Map<string, FileSystemDirectoryHandle>();

  async function linkFolder(): Promise<FolderLink | null> {
    if (!('showDirectoryPicker' in window))
      throw new UserError('This browser cannot open a folder. Import and share files or a zip instead.');
    try {
      const handle = await window.showDirectoryPicker({ id: 'game', mode: 'readwrite' });
      const uri = `browser-folder:${crypto.randomUUID()}`;
      folders.set(uri, handle);
      return { uri, name: handle.name };
    } catch (error) {
      return isNamed(error, 'AbortError') ? null : explainRevocation(error);
    }
  }

  async function folderAt(uri: string, path: string, create = false): Promise<FileSystemDirectoryHandle> {
    const known = create ? undefined : listed.get(joinPath(uri, path));
    if (known) return known;
    let directory = folders.get(uri)!;
    for (const segment of segmentsOf(path)) directory = await directory.getDirectoryHandle(segment, { create });
    return directory;
  }

  const fileAt = async (uri: string, path: string, create = false): Promise<FileSystemFileHandle> =>
    (await folderAt(uri, folderOf(path), create)).getFileHandle(baseName(path), { create });

  return {
    async pickImport() {
      const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
      return (assets ?? []).map(({ name, uri, file }) => {
        URL.revokeObjectURL(uri);
        return { name, ...readable(file!) };
      });
    },
    shareFile: async (name, text) => download(name, encodeText(text)),
    shareZip: async (name, files) => download(name, await buildZip(files)),
    linkFolder,
    async openFolder(link) {
      const handle = folders.get(link.uri);
      if (!handle) return linkFolder();
      if ((await handle.queryPermission({ mode: 'readwrite' })) !== 'granted') throw new PermissionRevoked();
      return link;
    },
    async listFolder(uri, path) {
      try {
        const entries: FolderEntry[] = [];
        for await (const entry of (await folderAt(uri, path)).values()) {
          if (entry.kind === 'directory') listed.set(joinPath(joinPath(uri, path), entry.name), entry);
          entries.push({ name: entry.name, isFolder: entry.kind === 'directory' });
        }
        return entries;
      } catch (error) {
        if (path === '' && isNamed(error, 'NotFoundError')) throw new PermissionRevoked();
        return explainRevocation(error);
      }
    },
    async findInFolder(uri, path) {
      try {
        return readable(await (await fileAt(uri, path)).getFile());
      } catch (error) {
        return isNamed(error, 'NotFoundError', 'TypeMismatchError') ? null : explainRevocation(error);
      }
    },
    async writeToFolder(uri, path, bytes) {
      try {
        // The browser replaces the file only when the stream closes.
        const stream = await (await fileAt(uri, path, true)).createWritable();
        await stream.write(bytes);
        await stream.close();
      } catch (error) {
        explainRevocation(error);
      }
    },
    removeFromFolder: async (uri, path) => (await folderAt(uri, folderOf(path))).removeEntry(baseName(path)),
  };
}
