const LETTERS =
  'A-Za-z_\\p{Emoji_Presentation}\\p{Script_Extensions=Han}\\p{Script_Extensions=Katakana}' +
  '\\p{Script_Extensions=Hiragana}\\p{Script_Extensions=Cyrillic}';

// The Unicode classes are slow to compile, so ASCII text never reaches them.
const ASCII_NAME = /[A-Za-z_]\w*/y;
let unicodeName: RegExp | undefined;

function matchEnd(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex : from;
}

/** Where the identifier that starts at `from` ends: `from` itself when none starts there. */
export function identifierEnd(text: string, from: number): number {
  const end = matchEnd(ASCII_NAME, text, from);
  if (end === text.length || text.charCodeAt(end) < 0x80) return end;
  unicodeName ??= new RegExp(`[${LETTERS}][0-9${LETTERS}]*`, 'uy');
  return matchEnd(unicodeName, text, from);
}

export const isIdentifier = (text: string): boolean => text !== '' && identifierEnd(text, 0) === text.length;

/** The addon also lets a cue's name hold slashes, which it uses for imported cues. */
export function isCueName(name: string): boolean {
  if (isIdentifier(name)) return true;
  const letters = name.replaceAll('/', '');
  return letters !== '' && !/^\d/.test(name) && isIdentifier(`_${letters}`);
}

export const END_TARGETS: readonly string[] = ['END', 'END!'];
