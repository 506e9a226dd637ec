import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { pathOf } from '@/lib/model/records';
import { shortPaths } from '@/lib/text/short-paths';
import { useProject } from '@/store/project-store';

/** By file id, the end of its path that tells it from the project's other files. */
export function useShortPaths(fewestFolders: number): ReadonlyMap<string, string> {
  const ids = useProject(useShallow(({ files }) => files.map(({ id }) => id)));
  const paths = useProject(useShallow(({ files }) => files.map(pathOf)));
  return useMemo(() => {
    const short = shortPaths(paths, fewestFolders);
    return new Map(ids.map((id, index) => [id, short.get(paths[index])!]));
  }, [ids, paths, fewestFolders]);
}
