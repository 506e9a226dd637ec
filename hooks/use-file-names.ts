import { useShallow } from 'zustand/shallow';
import { fileNameOf } from '@/lib/model/records';
import { useProject } from '@/store/project-store';

/** By file id, as the Files tab shows them. A save, which changes a file's summary, gives the same map. */
export const useFileNames = (): ReadonlyMap<string, string> =>
  useProject(useShallow(({ files }) => new Map(files.map((file) => [file.id, fileNameOf(file)]))));
