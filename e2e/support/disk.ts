/** Makes the browser's storage fail under the database, as a full or faulty disk does. */
export async function faultyDisk(page) {
  const [worker] = page.workers();
  await worker.evaluate(() => {
    const { prototype } = FileSystemSyncAccessHandle;
    self.callsLeft = Infinity;
    for (const name of ['read', 'write', 'truncate', 'flush', 'getSize']) {
      const original = prototype[name];
      prototype[name] = function (...args) {
        if (--self.callsLeft < 0) throw new DOMException('No space', 'QuotaExceededError');
        return original.apply(this, args);
      };
    }
  });
  const failAfter = (calls) => worker.evaluate((count) => void (self.callsLeft = count), calls);
  return {
    failAfter,
    mend: () => failAfter(Infinity),
    hasFailed: () => worker.evaluate(() => self.callsLeft < 0),
  };
}
