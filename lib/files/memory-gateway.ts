import {
  PermissionRevoked,
  type FileGateway,
  type FolderEntry,
  type FolderLink,
  type PickedFile,
  type Readable,
  type TextFile,
} from './gateway';
import { joinPath } from './paths';
import { encodeText } from './text';
import { buildZip } from './zip';

const readable = (bytes: Uint8Array): Readable => ({ size: bytes.length, bytes: async () => bytes });

/** Stands in for the phone in tests. A link's `uri` is the path of its folder on `disk`. */
export class MemoryGateway implements FileGateway {
  /** What the next picker returns. */
  picks: { name: string; bytes: Uint8Array }[] = [];
  link: FolderLink | null = { uri: 'game', name: 'game' };
  isRevoked = false;
  readonly disk = new Map<string, Uint8Array>();
  readonly shared: { name: string; bytes: Uint8Array }[] = [];

  async pickImport(): Promise<PickedFile[]> {
    return this.picks.map(({ name, bytes }) => ({ name, ...readable(bytes) }));
  }

  async shareFile(name: string, text: string): Promise<void> {
    this.shared.push({ name, bytes: encodeText(text) });
  }

  async shareZip(name: string, files: readonly TextFile[]): Promise<void> {
    this.shared.push({ name, bytes: await buildZip(files) });
  }

  async linkFolder(): Promise<FolderLink | null> {
    return this.link;
  }

  async openFolder(link: FolderLink): Promise<FolderLink | null> {
    this.onDisk(link.uri, '');
    return link;
  }

  async listFolder(uri: string, path: string): Promise<FolderEntry[]> {
    const prefix = `${this.onDisk(uri, path)}/`;
    const entries = new Map<string, FolderEntry>();
    for (const file of this.disk.keys()) {
      if (!file.startsWith(prefix)) continue;
      const [name, ...deeper] = file.slice(prefix.length).split('/');
      entries.set(name, { name, isFolder: deeper.length > 0 });
    }
    return [...entries.values()];
  }

  async findInFolder(uri: string, path: string): Promise<Readable | null> {
    const bytes = this.disk.get(this.onDisk(uri, path));
    return bytes ? readable(bytes) : null;
  }

  async writeToFolder(uri: string, path: string, bytes: Uint8Array): Promise<void> {
    this.disk.set(this.onDisk(uri, path), bytes);
  }

  async removeFromFolder(uri: string, path: string): Promise<void> {
    this.disk.delete(this.onDisk(uri, path));
  }

  private onDisk(uri: string, path: string): string {
    if (this.isRevoked) throw new PermissionRevoked();
    return joinPath(uri, path);
  }
}
