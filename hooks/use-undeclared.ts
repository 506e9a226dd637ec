import { useEffect, useState } from 'react';
import { oncePer } from '@/lib/collections';
import { findUndeclared, type FoundName } from '@/lib/found';
import { inSlices } from '@/lib/pacer';
import type { Analysis } from '@/store/workspace-store';
import { useAnalysisInView } from './use-analysis-in-view';

const undeclaredIn = oncePer(({ project, names }: Analysis) => inSlices(findUndeclared(project, names)));

/** Null until they have first been looked for. After a change, the last ones stay until the new ones are there. */
export function useUndeclared(): readonly FoundName[] | null {
  const analysis = useAnalysisInView();
  const [found, setFound] = useState<readonly FoundName[] | null>(null);
  useEffect(() => {
    let isWanted = true;
    if (analysis) void undeclaredIn(analysis).then((names) => isWanted && setFound(names));
    return () => void (isWanted = false);
  }, [analysis]);
  return found;
}
