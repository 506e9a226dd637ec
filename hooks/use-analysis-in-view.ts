import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useWorkspace, type Analysis } from '@/store/workspace-store';

/** Under the Editor a screen stands still, so that it costs the typing nothing. */
export function useAnalysisInView(): Analysis | null {
  const isFocused = useIsFocused();
  const [held, hold] = useState<Analysis | null>(null);
  const analysis = useWorkspace((workspace) => (isFocused ? workspace.analysis : held));
  if (analysis !== held) hold(analysis);
  return analysis;
}
