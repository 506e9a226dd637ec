const LETTER_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
/** The symbol layers of Android's keyboard, then of iOS's. */
const SYMBOL_ROWS = ['@#$_&-+()/', '*"\':;!?', '~`|•', '^°={}\\', '-/:;()$&@"', '[]{}#%^*+=', '_\\|~<>€'];
/** Each key with the symbol that holding it gives, and then with the one that Shift gives. */
const SHARED_KEYS =
  'q% e| r= t[ y] u< i> o{ p} s# d$ h- j+ k( l) x" v: `~ 3# 4$ 5% 9( 0) -_ =+ [{ ]} \\| ;: \'" ,< .>'.split(' ');
const BY_THE_SPACE_BAR = [...'cvbn,.'];

const areBeside = (row: string, a: string, b: string): boolean => row.includes(a + b) || row.includes(b + a);

export const shareKey = (a: string, b: string): boolean => SHARED_KEYS.includes(a + b) || SHARED_KEYS.includes(b + a);

/** Whether a thumb that aims at one character can well land on the other. */
export function areNearKeys(a: string, b: string): boolean {
  if (a === ' ' || b === ' ') return BY_THE_SPACE_BAR.includes((a + b).trim());
  const [rowA, rowB] = [a, b].map((key) => LETTER_ROWS.findIndex((row) => row.includes(key)));
  if (rowA < 0 || rowB < 0) return shareKey(a, b) || SYMBOL_ROWS.some((row) => areBeside(row, a, b));
  const [columnA, columnB] = [LETTER_ROWS[rowA].indexOf(a) + rowA / 2, LETTER_ROWS[rowB].indexOf(b) + rowB / 2];
  return Math.abs(rowA - rowB) <= 1 && Math.abs(columnA - columnB) <= 1;
}
