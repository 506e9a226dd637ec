import { UserError } from '@/lib/model/user-error';

/** `bytes` reads the file, so that one past the limits is refused without being read. */
export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  text: string;
}

export interface FolderLink {
  uri: string;
  name: string;
}

export class PermissionRevoked extends UserError {
  constructor() {
    super('Folder access lost — link again.');
  }
}

/** All contact with files outside the app. Cancelling a picker or the share sheet gives nothing and changes nothing. */
export interface FileGateway {
  pickImport(): Promise<PickedFile[]>;
  shareFile(name: string, text: string): Promise<void>;
  shareZip(name: string, files: readonly TextFile[]): Promise<void>;
  linkFolder(): Promise<FolderLink | null>;
  /** Call before using a folder. Where the system forgets folders between launches, this opens the picker. */
  openFolder(link: FolderLink): Promise<FolderLink | null>;
  /** Paths are relative and use "/". Null when there is no such file. */
  readFromFolder(uri: string, path: string): Promise<Uint8Array | null>;
  /** Creates or replaces a file in a folder that exists. */
  writeToFolder(uri: string, path: string, text: string): Promise<void>;
}
