import { changedLines } from '@/lib/text/changed-lines';

const SIGNS = { removed: '-', added: '+', kept: ' ' };
const drawn = (...args: Parameters<typeof changedLines>) =>
  changedLines(...args).lines.map(
    ({ kind, number, parts, followsGap }) =>
      `${followsGap ? '~' : ''}${number}${SIGNS[kind]}${parts.map(({ text, isChanged }) => (isChanged ? `<${text}>` : text)).join('')}`,
  );
const numbered = (count: number, word: string) => Array.from({ length: count }, (_, at) => `${word} ${at}`);

test('equal texts have no changes', () => {
  expect(changedLines('a\nb', 'a\nb', { context: 2 })).toEqual({ lines: [], removed: 0, added: 0, unlisted: 0 });
});

test('a replaced line shows what changed inside it', () => {
  expect(drawn('~ a\n\t=> tavren\nEnd', '~ a\n=> tavern\nEnd')).toEqual(['2-<\t>=> <tavren>', '2+=> <tavern>']);
});

test('kept lines are listed only beside a change, and a gap is marked', () => {
  expect(drawn('a\nb\nc\nd\ne\nf\ng', 'a\nc\nd\ne\nf\nnew\ng', { context: 1 })).toEqual([
    '1 a',
    '2-<b>',
    '2 c',
    '~5 f',
    '6+<new>',
    '7 g',
  ]);
});

test.each([200, 1_000_000])('a line of %i characters is cut only where it is the same', (length) => {
  const words = 'word '.repeat(length / 10);
  const [removed, added] = drawn(`${words}[b ${words}`, `${words}[b] ${words}`);
  expect(added).toMatch(/^1\+….*word \[b<\]> word .*…$/);
  expect(removed).toContain('[b word');
  expect(added.length).toBeLessThan(120);
});

test('a cut never splits an emoji', () => {
  const [line] = drawn(`a${'😀'.repeat(60)} x`, `a${'😀'.repeat(60)} y`);
  expect(() => encodeURIComponent(line)).not.toThrow();
});

test('huge texts are counted whole and listed in part', () => {
  const changes = changedLines(numbered(50_000, 'old').join('\n'), numbered(40_000, 'new').join('\n'), {
    maxLines: 10,
  });
  expect(changes).toMatchObject({ removed: 50_000, added: 40_000, unlisted: 89_990 });
  expect(changes.lines).toHaveLength(10);
});
