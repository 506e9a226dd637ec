/** An error whose message is written for the writer. No other error's text is shown: it may quote their script. */
export class UserError extends Error {}

export const messageOf = (error: unknown, fallback: string): string =>
  error instanceof UserError ? error.message : fallback;
