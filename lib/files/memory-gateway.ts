import { PermissionRevoked, type FileGateway, type FolderLink, type PickedFile, type TextFile } from './gateway';
import { encodeText } from './text';
import { buildZip } from './zip';

/** Stands in for the phone in tests. */
export class MemoryGateway implements FileGateway {
  /** What the next picker returns. */
  picks: { name: string; bytes: Uint8Array }[] = [];
  link: FolderLink | null = { uri: 'memory://game', name: 'game' };
  isRevoked = false;
  readonly folder = new Map<string, Uint8Array>();
  readonly shared: { name: string; bytes: Uint8Array }[] = [];

  async pickImport(): Promise<PickedFile[]> {
    return this.picks.map(({ name, bytes }) => ({ name, size: bytes.length, bytes: async () => bytes }));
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

  async openFolder(link: FolderLink): Promise<FolderLink> {
    this.requireAccess();
    return link;
  }

  async readFromFolder(_uri: string, path: string): Promise<Uint8Array | null> {
    this.requireAccess();
    return this.folder.get(path) ?? null;
  }

  async writeToFolder(_uri: string, path: string, text: string): Promise<void> {
    this.requireAccess();
    this.folder.set(path, encodeText(text));
  }

  private requireAccess(): void {
    if (this.isRevoked) throw new PermissionRevoked();
  }
}
