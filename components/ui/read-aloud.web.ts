/** A browser reads out `role="alert"` by itself. */
export const readAloud = (_text: string): void => undefined;

export const useReadAloud = (_text: string | undefined): void => undefined;
