import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StepHistory } from '@/store/step-history';
import { useWorkspace } from '@/store/workspace-store';

/** A screen's own history. It is judged only while in view, since an edit that is undone in the Editor overtakes nothing. */
export function useStepHistory(): StepHistory {
  const [history] = useState(() => new StepHistory());
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    void history.dropOvertaken();
    // Every change ends in a new analysis.
    return useWorkspace.subscribe(({ analysis }, previous) => {
      if (analysis !== previous.analysis) void history.dropOvertaken();
    });
  }, [history, isFocused]);
  return history;
}
