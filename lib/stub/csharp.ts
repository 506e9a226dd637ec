import { CSHARP_KEYWORDS } from '@/lib/godot/names';
import type { StubMember } from './members';

const INDENT = '    ';

const identifier = (name: string): string => (CSHARP_KEYWORDS.has(name) ? `@${name}` : name);

const xmlText = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** Names keep their spelling, since dialogue finds a member by it, and only sees a property that is exported. */
function declaration({ kind, name, type, params, initial }: StubMember): string {
  const list = params.map((param) => `${param.type.csharp} ${identifier(param.name)}`).join(', ');
  if (kind === 'signal') return `[Signal] public delegate void ${name}EventHandler(${list});`;
  if (kind === 'property')
    return `[Export] public ${type!.csharp} ${identifier(name)} { get; set; } = ${(initial ?? type!.zero).csharp};`;
  return `public ${type?.csharp ?? 'void'} ${identifier(name)}(${list}) ${type ? `{ return ${type.zero.csharp}; }` : '{ }'}`;
}

export function writeCsharp(header: readonly string[], className: string, members: readonly StubMember[]): string {
  const blocks = members.map((member) =>
    [
      ...member.notes.map((note) => `// ${note}`),
      ...(member.doc ? [`/// <summary>${xmlText(member.doc)}</summary>`] : []),
      declaration(member),
    ]
      .map((line) => `${INDENT}${line}\n`)
      .join(''),
  );
  const opening = [
    ...header.map((line) => `// ${line}`),
    'using Godot;',
    '',
    `public partial class ${className} : Node`,
    '{',
  ];
  return `${opening.join('\n')}\n${blocks.join('\n')}}\n`;
}
