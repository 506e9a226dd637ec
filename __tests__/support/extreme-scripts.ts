const numbered = (count, line) => Array.from({ length: count }, (_, index) => line(index)).join('\n');

/** A different word for each number, with no digit to tell it from its neighbours. */
const wordFor = (index) => `a${(index * 7919 + 1e8).toString(26).replace(/\d/g, (digit) => 'qrstuvwxyz'[digit])}`;

/** Each makes a script whose size is in proportion to `scale`, which is 1 at full size. */
export const EXTREME_SCRIPTS = {
  'a 1 MB line of speech': (scale) => `Mira: ${'la [b]la[/b] (la) {{gold}} '.repeat(40_000 * scale)}`,
  'a 1 MB expression': (scale) => `set gold = ${'gold + 1 + '.repeat(95_000 * scale)}1`,
  'a 1 MB line of colons and arrows': (scale) => `a${'\\: =>a [#t'.repeat(100_000 * scale)}`,
  'a 1 MB word': (scale) => `${'a'.repeat(500_000 * scale)}\n=> ${'b'.repeat(500_000 * scale)}`,
  'a line of 50,000 invented tags': (scale) => `Mira: ${'[a]'.repeat(50_000 * scale)}`,
  'a 1 MB gap before an arrow': (scale) => `Mira: a${' '.repeat(1_000_000 * scale)}=>END`,
  'a 1 MB cue name': (scale) => `~ ${'a b'.repeat(330_000 * scale)}`,
  '2 MB of the longest lines of speech': (scale) =>
    numbered(400 * scale, (index) => `Mira: ${index} ${'la [b]la[/b] (la) {{gold}} '.repeat(184)}`),
  '2 MB of the longest expressions': (scale) =>
    numbered(400 * scale, (index) => `set gold = ${'gold + 1 + '.repeat(450)}${index}`),
  '2 MB of the longest slips': (scale) =>
    numbered(
      400 * scale,
      (index) =>
        [`If ${'(gold = 1 or '.repeat(380)}${index}`, `Mira: ${'[b la {{gold '.repeat(380)}${index}`][index % 2],
    ),
  '2 MB of cues': (scale) =>
    numbered(40_000 * scale, (index) => `~ scene_${index}\nMira: Hello there.\n=> scene_${index >> 1}`),
  '2 MB in one cue': (scale) => numbered(100_000 * scale, (index) => `Mira: Line ${index}.`),
  '50,000 lines': (scale) =>
    numbered(
      12_500 * scale,
      (index) => `- Ask ${index}\n\tif gold > ${index}\n\t\tMira: Line ${index}.\n\tdo give("a")`,
    ),
  '10,000 unknown jumps': (scale) => numbered(10_000 * scale, (index) => `~ scene_${index}x\n=> scene_${index}`),
  '5,000 elifs': (scale) => `if gold < 0\n\tA.\n${numbered(5_000 * scale, (index) => `elif gold == ${index}\n\tA.`)}`,
  '5,000 covered elifs': (scale) =>
    `if gold > 0\n\tA.\n${numbered(5_000 * scale, () => 'elif gold > 1 or gold > 2\n\tA.')}`,
  '5,000 ifs that jump': (scale) => numbered(5_000 * scale, (index) => `if gold == ${index} or has_key\n\t=> END`),
  '5,000 cases': (scale) => `match gold\n${numbered(5_000 * scale, (index) => `\twhen ${index}\n\t\t=> END`)}\nA.`,
  '5,000 cues in a loop': (scale) =>
    numbered(5_000 * scale, (index) => `~ cue_${index}\nset gold += 1\n=> cue_${(index + 1) % (5_000 * scale)}`),
  '5,000 cues that call the next': (scale) =>
    `${numbered(5_000 * scale, (index) => `~ cue_${index}\n=>< cue_${index + 1}`)}\n~ cue_${5_000 * scale}\n- Go`,
  '5,000 calls before menus': (scale) =>
    `${numbered(5_000 * scale, (index) => `~ cue_${index}\nA.\n=>< cue_${index + 1}\n- Go`)}\n~ cue_${5_000 * scale}\nA.`,
  '5,000 answers that run on': (scale) =>
    `${numbered(5_000 * scale, (index) => `- Ask => cue_${index}`)}\n${numbered(5_000 * scale, (index) => `~ cue_${index}\nA.`)}`,
  '5,000 random jumps': (scale) =>
    `~ start\nA.\n${numbered(5_000 * scale, (index) => `% [if gold == ${index} /] => start`)}\nA.`,
  '5,000 silent whiles': (scale) => numbered(5_000 * scale, (index) => `while gold > ${index}\n\tset has_key = true`),
  '10,000 duplicate cues': (scale) => numbered(10_000 * scale, () => '~ start\nHello.'),
  '10,000 over-indents': (scale) => numbered(10_000 * scale, () => '- Ask\n\t\tMira: Yes?'),
  '10,000 orphans in one block': (scale) =>
    `- Ask\n${numbered(10_000 * scale, () => '\tMira: Hm.\n\telse\n\t\tMira: No.')}`,
  '10,000 space indents': (scale) => numbered(10_000 * scale, () => '- Ask\n    Mira: Yes?'),
  '10,000 misread lines': (scale) => numbered(5_000 * scale, () => 'If has_key\n\tMira: Yes.\n=>END'),
  '10,000 repeated line ids': (scale) => numbered(10_000 * scale, () => 'Mira: Hello. [ID:same]'),
  '16,000 distinct speakers': (scale) =>
    numbered(
      16_000 * scale,
      (index) => `${wordFor(index)}: Hi.${`\n${wordFor(index)}: Hm.`.repeat(index % 2 ? 3 : 0)}`,
    ),
  '4,000 tested strings': (scale) =>
    numbered(
      4_000 * scale,
      (index) => `set title = "${wordFor(index)}"\nif title == "${wordFor(index + 4_000)}"\n\tA.`,
    ),
  '10,000 keys and tags': (scale) =>
    numbered(10_000 * scale, (index) => `[do give("${wordFor(index)}")]Hi. [#${wordFor(index % 3_000)}]`),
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
