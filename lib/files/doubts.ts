import { pathOf, type DialogueFile } from '@/lib/model/records';
import { orCancel, type Job } from './job';
import { ALIKE, likeness, MAX_SHARERS } from './likeness';
import type { Incoming } from './read-script';

type Side = DialogueFile | Incoming;

export interface Version {
  path: string;
  content: string;
}

/**
 * A file that may be one of some others. It is a file here that has `gone` from its place or is `unplaced`, among
 * scripts that came in; or a `loose` script, among files here.
 */
export interface Doubt {
  kind: 'gone' | 'unplaced' | 'loose';
  subject: Version;
  /** The most alike first. */
  candidates: Version[];
  /** The first candidate has most of its text. */
  isAlike: boolean;
}

/** Gives the index of each one's candidate, or null for none. Undefined when the question is dismissed. */
export type AskDoubts = (doubts: readonly Doubt[]) => Promise<readonly (number | null)[] | undefined>;

export interface Weighed<Subject, Candidate> {
  kind: Doubt['kind'];
  subject: Subject;
  candidates: Candidate[];
  isAlike: boolean;
}

const MAX_CANDIDATES = 4;

export async function weigh<Subject extends Side, Candidate extends Side>(
  kind: Doubt['kind'],
  subject: Subject,
  candidates: readonly Candidate[],
  job: Job,
): Promise<Weighed<Subject, Candidate>> {
  const ranked: { candidate: Candidate; share: number }[] = [];
  for (const candidate of [...new Set(candidates)].slice(0, MAX_SHARERS)) {
    await job.step();
    ranked.push({ candidate, share: likeness(subject, candidate) });
  }
  ranked.sort((a, b) => b.share - a.share);
  const best = ranked.slice(0, MAX_CANDIDATES).map(({ candidate }) => candidate);
  return { kind, subject, candidates: best, isAlike: ranked[0].share >= ALIKE };
}

const versionOf = (side: Side): Version => ({ path: 'path' in side ? side.path : pathOf(side), content: side.content });

/** Gives the candidate that the writer chose for each, if any. */
export async function resolveDoubts<Candidate extends Side>(
  doubts: readonly Weighed<Side, Candidate>[],
  ask: AskDoubts,
): Promise<(Candidate | undefined)[]> {
  if (doubts.length === 0) return [];
  const question = doubts.map((doubt) => ({
    ...doubt,
    subject: versionOf(doubt.subject),
    candidates: doubt.candidates.map(versionOf),
  }));
  return orCancel(await ask(question)).map((answer, at) =>
    answer === null ? undefined : doubts[at].candidates[answer],
  );
}
