import { countOf } from '@/lib/text/words';

export interface ProblemTally {
  error: number;
  /** Those that are shown. */
  warning: number;
  ignored: number;
  /** Warnings that Settings keeps out of sight. */
  switchedOff: number;
}

export const NO_PROBLEMS: ProblemTally = { error: 0, warning: 0, ignored: 0, switchedOff: 0 };

export const addTallies = (a: ProblemTally, b: ProblemTally): ProblemTally => ({
  error: a.error + b.error,
  warning: a.warning + b.warning,
  ignored: a.ignored + b.ignored,
  switchedOff: a.switchedOff + b.switchedOff,
});

/** Warnings that lint found, and that the writer is not shown. */
export const countHidden = ({ ignored, switchedOff }: ProblemTally): number => ignored + switchedOff;

export const countWarnings = (counts: ProblemTally): number => counts.warning + countHidden(counts);

export const isAllClear = (counts: ProblemTally): boolean => counts.error + countWarnings(counts) === 0;

export function describeCounts({ error, warning, ignored, switchedOff }: ProblemTally): string {
  const parts = [
    error > 0 && countOf(error, 'error'),
    warning > 0 && countOf(warning, 'warning'),
    switchedOff > 0 && `${countOf(switchedOff, 'warning')} switched off`,
    ignored > 0 &&
      `${warning + switchedOff > 0 ? ignored.toLocaleString('en-US') : countOf(ignored, 'warning')} ignored`,
  ];
  return parts.filter(Boolean).join(', ') || 'no problems';
}
