/** Resolves once this copy of the app may open the database. A phone only ever runs one. */
export async function claimDatabase(_onWaiting: () => void): Promise<void> {}
