const numbered = (count, line) => Array.from({ length: count }, (_, index) => line(index)).join('\n');

/** Each makes a script whose size is in proportion to `scale`, which is 1 at full size. */
export const EXTREME_SCRIPTS = {
  'a 1 MB line of speech': (scale) => `Mira: ${'la [b]la[/b] (la) {{gold}} '.repeat(40_000 * scale)}`,
  'a 1 MB expression': (scale) => `set gold = ${'gold + 1 + '.repeat(95_000 * scale)}1`,
  'a 1 MB line of colons and arrows': (scale) => `a${'\\: =>a [#t'.repeat(100_000 * scale)}`,
  'a 1 MB word': (scale) => `${'a'.repeat(500_000 * scale)}\n=> ${'b'.repeat(500_000 * scale)}`,
  '50,000 lines': (scale) =>
    numbered(
      12_500 * scale,
      (index) => `- Ask ${index}\n\tif gold > ${index}\n\t\tMira: Line ${index}.\n\tdo give("a")`,
    ),
  '10,000 unknown jumps': (scale) => numbered(10_000 * scale, (index) => `~ scene_${index}x\n=> scene_${index}`),
  '10,000 duplicate cues': (scale) => numbered(10_000 * scale, () => '~ start\nHello.'),
  '10,000 over-indents': (scale) => numbered(10_000 * scale, () => '- Ask\n\t\tMira: Yes?'),
  '10,000 orphans in one block': (scale) =>
    `- Ask\n${numbered(10_000 * scale, () => '\tMira: Hm.\n\telse\n\t\tMira: No.')}`,
  '10,000 space indents': (scale) => numbered(10_000 * scale, () => '- Ask\n    Mira: Yes?'),
  '10,000 misread lines': (scale) => numbered(5_000 * scale, () => 'If has_key\n\tMira: Yes.\n=>END'),
  '10,000 repeated line ids': (scale) => numbered(10_000 * scale, () => 'Mira: Hello. [ID:same]'),
  '10,000 undeclared names': (scale) => numbered(10_000 * scale, (index) => `set flag_${index} = true`),
  '10,000 undeclared names in a line': (scale) =>
    `do debug(${numbered(10_000 * scale, (index) => `f${index}(1),`).replaceAll('\n', ' ')} 1)`,
  '10,000 open brackets': (scale) =>
    ['do ', 'Mira: ', '- ']
      .flatMap((start) => ['(', '[', '{{', '[if ', '[#'].map((open) => start + `${open}a`.repeat(10_000 * scale)))
      .join('\n'),
  '10,000 stray brackets': (scale) =>
    `Mira: ${'(a) '.repeat(10_000 * scale)}${'word] '.repeat(10_000 * scale)}\n${numbered(10_000 * scale, () => 'Mira: (open')}`,
};
