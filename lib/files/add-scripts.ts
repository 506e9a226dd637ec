import { fileNameOf } from '@/lib/model/records';
import type { Job } from './job';
import { baseName } from './paths';
import { nameOf, type Incoming } from './read-script';
import type { ImportLine } from './report';
import type { FileChanges, WorkingCopy } from './working-copy';

/** `detailsOf` gives each one's place, or says that it has none. */
export async function addScripts(
  copy: WorkingCopy,
  scripts: readonly Incoming[],
  job: Job,
  detailsOf = ({ path }: Incoming): FileChanges => ({ sourcePath: path }),
): Promise<ImportLine[]> {
  // A name that is made up for one script never takes the name that another brings.
  const hasOwnName = scripts.map((script) => copy.names.claim(nameOf(script)));
  const lines: ImportLine[] = [];
  for (const [at, script] of scripts.entries()) {
    await job.step('Adding files');
    const { path, content, hash, uid } = script;
    const details = detailsOf(script);
    const name = hasOwnName[at] ? nameOf(script) : copy.names.take(nameOf(script));
    const realName = hasOwnName[at] || details.sourcePath ? null : baseName(path);
    const file = copy.add(name, content, { ...details, realName, uid, syncedHash: hash, takenHash: hash });
    lines.push(hasOwnName[at] ? { outcome: 'added', path } : { outcome: 'renamed', path, detail: fileNameOf(file) });
  }
  return lines;
}
