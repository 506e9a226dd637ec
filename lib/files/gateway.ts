import { UserError } from '@/lib/model/user-error';

/** `bytes` reads the file, so that one past the limits is refused without being read. */
export interface Readable {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface PickedFile extends Readable {
  name: string;
}

export interface TextFile {
  name: string;
  text: string;
}

export interface FolderLink {
  uri: string;
  name: string;
}

export interface FolderEntry {
  name: string;
  isFolder: boolean;
}

export class PermissionRevoked extends UserError {
  constructor() {
    super('Folder access lost — link again.');
  }
}

/**
 * All contact with files outside the app. Cancelling a picker or the share sheet gives nothing and changes nothing.
 * A path in a folder is spelt exactly as it was listed; `LinkedFolder` sees to that.
 */
export interface FileGateway {
  pickImport(): Promise<PickedFile[]>;
  shareFile(name: string, text: string): Promise<void>;
  shareZip(name: string, files: readonly TextFile[]): Promise<void>;
  linkFolder(): Promise<FolderLink | null>;
  /** Call before using a folder. Where the system forgets folders between launches, this opens the picker. */
  openFolder(link: FolderLink): Promise<FolderLink | null>;
  listFolder(uri: string, path: string): Promise<FolderEntry[]>;
  /** Null when there is no such file. */
  findInFolder(uri: string, path: string): Promise<Readable | null>;
  /** Creates or replaces a file, and any folders that it needs. */
  writeToFolder(uri: string, path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Only for taking back a new file whose write failed. */
  removeFromFolder(uri: string, path: string): Promise<void>;
}
