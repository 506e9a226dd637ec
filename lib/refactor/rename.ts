import type { Script } from '@/lib/project';
import type { TextEdit } from '@/lib/text/edits';

export type Rename = { from: string; to: string } & (
  { kind: 'character' } | { kind: 'global' } | { kind: 'member'; global: string }
);

/** One file's share of a `RenamePlan`. */
export type Renamer = (script: Script) => { edits: TextEdit[]; joined: number; lost: number };
