import { UserError } from '@/lib/model/user-error';

/** A reloading page holds its claim for a moment, which is not worth a message. */
const PATIENCE_MS = 600;

let claim: Promise<void> | undefined;

/** Only one tab can open the database. The claim lasts until the tab closes, and a waiting tab then takes over. */
export async function claimDatabase(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) {
    throw new UserError(
      'A browser only lets this app store projects over HTTPS or on localhost. Open it at such an address.',
    );
  }
  claim ??= new Promise((claimed) => {
    void navigator.locks.request('database', () => new Promise<never>(() => claimed()));
  });
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await claim;
  clearTimeout(timer);
}
