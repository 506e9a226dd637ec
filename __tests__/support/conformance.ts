import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { conformanceDir, hasConformance } from '../../scripts/environment';

export { hasConformance };

export const conformanceBytes = (path) => readFileSync(join(conformanceDir, path));

export const conformanceText = (path) =>
  conformanceBytes(path)
    .toString()
    .replace(/^\uFEFF/, '');

export const conformanceRows = (path) =>
  hasConformance
    ? conformanceText(path)
        .trim()
        .split('\n')
        .map((row) => JSON.parse(row))
    : [];

/** A real game's files, by their paths in it. */
export function realGame(name) {
  const { files } = conformanceRows('real.jsonl').find(({ project }) => project === name);
  return Object.fromEntries(Object.keys(files).map((path) => [path, conformanceText(`real/${name}/${path}`)]));
}
