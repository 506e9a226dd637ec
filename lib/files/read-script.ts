import { messageOf, UserError } from '@/lib/model/user-error';
import { PermissionRevoked, type Readable } from './gateway';
import { Cancelled, type Job } from './job';
import { baseName, withoutExtension } from './paths';
import { decodeText, isLfsPointer, MAX_FILE_BYTES } from './text';

/** A dialogue file from outside the app. */
export interface Incoming {
  path: string;
  content: string;
  hash: string;
  /** From its `.import` file. */
  uid: string | null;
}

export interface Refusal {
  path: string;
  reason: string;
}

const TOO_LARGE = 'Larger than the limit of 2 MB for a file.';

export const nameOf = ({ path }: { path: string }): string => withoutExtension(baseName(path));

export async function readScript(path: string, file: Readable, job: Job): Promise<Incoming> {
  const name = nameOf({ path });
  if (name === '' || /\p{Cc}/u.test(name)) throw new UserError('It has no usable name. Rename it and import it again.');
  if (file.size > MAX_FILE_BYTES) throw new UserError(TOO_LARGE);
  const bytes = await file.bytes();
  if (bytes.length > MAX_FILE_BYTES) throw new UserError(TOO_LARGE);
  const content = decodeText(bytes);
  if (content === null)
    throw new UserError('Cannot read file. It is not plain UTF-8 text. Save it as UTF-8 and import it again.');
  if (isLfsPointer(content))
    throw new UserError('It is only a Git LFS pointer. Fetch the file with "git lfs pull" and import it again.');
  return { path, content, hash: await job.fingerprint(content), uid: null };
}

/** One bad file does not stop the others. What does end the whole job is thrown on. */
export function refusalOf(path: string, error: unknown): Refusal {
  if (error instanceof Cancelled || error instanceof PermissionRevoked) throw error;
  return { path, reason: messageOf(error, 'Cannot read file. It is damaged or unavailable.') };
}
