import { getDocumentAsync } from 'expo-document-picker';
import { UserError } from '@/lib/model/user-error';
import { PermissionRevoked, type FileGateway, type FolderLink } from './gateway';
import { encodeText } from './text';
import { buildZip } from './zip';

const DOWNLOAD_LIFETIME_MS = 60_000;

const isNamed = (error: unknown, ...names: string[]): boolean => names.includes((error as Error).name);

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

  async function linkFolder(): Promise<FolderLink | null> {
    if (!('showDirectoryPicker' in window))
      throw new UserError('This browser cannot link a folder. Share the files instead.');
    try {
      const handle = await window.showDirectoryPicker({ id: 'game', mode: 'readwrite' });
      const uri = `browser-folder:${crypto.randomUUID()}`;
      folders.set(uri, handle);
      return { uri, name: handle.name };
    } catch (error) {
      return isNamed(error, 'AbortError') ? null : explainRevocation(error);
    }
  }

  async function fileAt(uri: string, path: string, create: boolean): Promise<FileSystemFileHandle> {
    const segments = path.split('/');
    const name = segments.pop()!;
    let directory = folders.get(uri)!;
    for (const segment of segments) directory = await directory.getDirectoryHandle(segment);
    return directory.getFileHandle(name, { create });
  }

  return {
    async pickImport() {
      const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
      return (assets ?? []).map(({ name, size, uri, file }) => {
        URL.revokeObjectURL(uri);
        return { name, size: size ?? 0, bytes: async () => new Uint8Array(await file!.arrayBuffer()) };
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
    async readFromFolder(uri, path) {
      try {
        const file = await (await fileAt(uri, path, false)).getFile();
        return new Uint8Array(await file.arrayBuffer());
      } catch (error) {
        return isNamed(error, 'NotFoundError', 'TypeMismatchError') ? null : explainRevocation(error);
      }
    },
    async writeToFolder(uri, path, text) {
      try {
        const stream = await (await fileAt(uri, path, true)).createWritable();
        await stream.write(encodeText(text));
        await stream.close();
      } catch (error) {
        if (isNamed(error, 'NotFoundError')) throw new PermissionRevoked();
        explainRevocation(error);
      }
    },
  };
}
