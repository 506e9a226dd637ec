import * as fc from 'fast-check';

const PIECES = [
  ...[
    '~ ',
    '- ',
    '=> ',
    '=>< ',
    '=>',
    'if ',
    'If ',
    'elif ',
    'else',
    'while ',
    'match ',
    'when ',
    'do ',
    'set ',
    '$> ',
    '% ',
    '%2 ',
    '| ',
    '# ',
  ],
  ...[
    'using ',
    'import "res://inn.dialogue" as inn',
    'start',
    'inn/greet',
    'END',
    'Mira: ',
    'gold',
    'give(',
    'GameState.',
    ' = ',
    ' == ',
    '1',
    ' and ',
  ],
  ...[
    '[if ',
    ' /]',
    '[/if]',
    '[else]',
    '[do ',
    '[#tag]',
    '[ID:a]',
    '{{',
    '}}',
    '[[',
    ']]',
    '(',
    ')',
    '[',
    ']',
    '"',
    '“',
    "'",
    '\\',
    ':',
    '.',
    ',',
    ' ',
  ],
  ...['\t', '\u00a0', 'フェリー', '😀', 'é'],
  ...['items[0]', '[1]', 'door.opened', '%', '|', '&'],
];

const indent = fc.constantFrom('', '', '', '\t', '\t', '\t\t', '\t\t\t', '  ', '    ', ' ');
const joined = (parts) => parts.join('');

export const anyLine = fc.tuple(indent, fc.array(fc.constantFrom(...PIECES), { maxLength: 7 }).map(joined)).map(joined);

export const anyScript = fc
  .array(fc.oneof({ weight: 6, arbitrary: anyLine }, fc.constantFrom('~ start', '~ next', '')), { maxLength: 14 })
  .map((lines) => lines.join('\n'));

export const anyVersion = fc.constantFrom(3, 4);

export const SEEDED = { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 400) };
