import { UserError } from '@/lib/model/user-error';
import { fileNameKey } from '@/lib/model/validation';
import type { FileGateway, FolderEntry, FolderLink, Readable } from './gateway';
import type { Job } from './job';
import { isHidden, joinPath, segmentsOf } from './paths';

export interface FolderTree {
  files: string[];
  /** With the top, ''. */
  folders: string[];
}

interface Listing {
  byName: Map<string, FolderEntry>;
  byKey: Map<string, FolderEntry>;
}

const MAX_ENTRIES = 200_000;

/** A folder for the length of one job. It lists each of its folders once, and finds a path however that is spelt. */
export class LinkedFolder {
  private readonly listings = new Map<string, Listing>();

  constructor(
    private readonly gateway: FileGateway,
    readonly link: FolderLink,
  ) {}

  /** For when time has passed, as it has after a question. */
  forgetListings(): void {
    this.listings.clear();
  }

  /** All but what is hidden. */
  async walk(job: Job): Promise<FolderTree> {
    const [files, folders]: string[][] = [[], ['']];
    for (const folder of folders) {
      await job.step(`Looking through the folder: ${files.length} files`);
      for (const { name, isFolder } of (await this.list(folder)).byName.values()) {
        if (!isHidden(name)) (isFolder ? folders : files).push(joinPath(folder, name));
      }
      if (files.length + folders.length > MAX_ENTRIES)
        throw new UserError("This folder holds more than the limit of 200,000 files. Pick the game's own folder.");
    }
    return { files, folders };
  }

  async find(path: string): Promise<Readable | null> {
    return this.gateway.findInFolder(this.link.uri, await this.spell(path));
  }

  async write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    await this.gateway.writeToFolder(this.link.uri, await this.spell(path), bytes);
  }

  async remove(path: string): Promise<void> {
    await this.gateway.removeFromFolder(this.link.uri, await this.spell(path));
  }

  private async list(folder: string): Promise<Listing> {
    const known = this.listings.get(folder);
    if (known) return known;
    const entries = await this.gateway.listFolder(this.link.uri, folder).catch((error: unknown) => {
      if (error instanceof UserError) throw error;
      throw new UserError(`The folder ${joinPath(this.link.name, folder)} could not be read.`);
    });
    const listing = {
      byName: new Map(entries.map((entry) => [entry.name, entry])),
      byKey: new Map(entries.map((entry) => [fileNameKey(entry.name), entry])),
    };
    this.listings.set(folder, listing);
    return listing;
  }

  /** The path as the folder spells it, as far as it exists there. */
  private async spell(path: string): Promise<string> {
    let spelt = '';
    let isFolder = true;
    for (const segment of segmentsOf(path)) {
      const listing: Listing | null = isFolder ? await this.list(spelt) : null;
      const entry: FolderEntry | undefined = listing?.byName.get(segment) ?? listing?.byKey.get(fileNameKey(segment));
      spelt = joinPath(spelt, entry?.name ?? segment);
      isFolder = entry?.isFolder ?? false;
    }
    return spelt;
  }
}
