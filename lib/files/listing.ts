import { groupBy } from '@/lib/collections';
import { fileNameOf, type FileSummary } from '@/lib/model/records';
import { fileNameKey } from '@/lib/model/validation';
import { folderOf, joinPath } from './paths';

type Listable = Pick<FileSummary, 'id' | 'name' | 'sourcePath'>;

/** A file, or the heading of the folder whose files follow it. The top folder is ''. */
export type ListingRow<File> = { id: string } & ({ file: File } | { file?: undefined; folder: string; count: number });

const inOrder = new Intl.Collator(undefined, { numeric: true });

const homeOf = ({ sourcePath }: Listable): string => folderOf(sourcePath ?? '');

/** The files whose folder and name hold every word of the filter, folder by folder. Each folder's keep their order. */
export function listByFolder<File extends Listable>(files: readonly File[], filter: string): ListingRow<File>[] {
  const wanted = fileNameKey(filter).split(/\s+/);
  const matching = files.filter((file) => {
    const path = fileNameKey(joinPath(homeOf(file), fileNameOf(file)));
    // Every file ends in ".dialogue", so "log" or "dia" would otherwise match them all.
    const stem = fileNameKey(joinPath(homeOf(file), file.name));
    return wanted.every((word) => (word.includes('.') ? path : stem).includes(word));
  });
  const hasFolders = files.some((file) => homeOf(file) !== '');
  return [...groupBy(matching, homeOf)]
    .sort(([a], [b]) => inOrder.compare(a, b))
    .flatMap(([folder, held]) => [
      ...(hasFolders ? [{ id: `${folder}/`, folder, count: held.length }] : []),
      ...held.map((file) => ({ id: file.id, file })),
    ]);
}
