/** When a browser refuses, expo-clipboard tries an older call, and reports success whatever comes of that. */
export const writeClipboard = (text: string): Promise<void> => navigator.clipboard.writeText(text);
