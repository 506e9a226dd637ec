import { isCueName } from '@/lib/script';

/** A name that the compiler accepts and that keeps every letter, or undefined when there is none. */
export function mendCueName(name: string): string | undefined {
  const mended = name
    .split(' #', 1)[0]
    .replace(/[\u00c0-\u024f]/g, (letter) => letter.normalize('NFD')[0])
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}\p{Emoji_Presentation}_/]+/u)
    .filter((word) => word !== '')
    .join('_')
    .replace(/^(?=\d)/, '_');
  return isCueName(mended) ? mended : undefined;
}
